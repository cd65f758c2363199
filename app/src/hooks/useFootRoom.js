import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../config/tokens';

export const useIsTab = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** The room to leave under content, clear of the tab bubble or home bar. */
export function useFootRoom() {
  const { bottom } = useSafeAreaInsets();
  return useIsTab() ? size.tabClearance : bottom + space.lg;
}
