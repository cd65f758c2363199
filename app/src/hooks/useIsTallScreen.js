import { useWindowDimensions } from 'react-native';

const TALL_FROM = 740;

/** Whether there is room for a full hero above a page's main content. */
export function useIsTallScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) >= TALL_FROM;
}
