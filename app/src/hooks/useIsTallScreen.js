import { useWindowDimensions } from 'react-native';

const TALL_FROM = 740;

/** Whether there is room for a full hero above a page's main content. */
export const useIsTallScreen = () => useWindowDimensions().height >= TALL_FROM;
