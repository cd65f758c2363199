import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 280;

/** Whether large text leaves no room for decoration, or for two columns. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
