import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 68;
const MIN_TAB_BAR_MARGIN = 12;

export function getTabBarMargin(bottomInset: number): number {
  return Math.max(bottomInset, MIN_TAB_BAR_MARGIN);
}

/** Returns the height covered at the bottom: by the tab bar in a tab, else by the home indicator. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInsideTab ? getTabBarMargin(bottom) + TAB_BAR_HEIGHT : bottom;
}
