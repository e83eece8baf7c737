import type { ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { useBottomInset } from './useBottomInset';

/** The `contentContainerStyle` of a screen's list or scroll view. */
export function useScrollContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset(),
  };
}
