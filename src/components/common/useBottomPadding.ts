import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** The padding that keeps the end of a scrolling list clear of the home indicator. */
export function useBottomPadding(): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return spacing.xxl + (isAboveTabBar ? 0 : bottom);
}
