import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/** The distance from the bottom edge that clears the home indicator. */
export function useSafeBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The bottom padding that ends content above the home indicator and, in a tab, the tab bar. */
export function useBottomInset(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useSafeBottomInset() + (isInTab ? sizes.tabBar + spacing.md : 0);
}
