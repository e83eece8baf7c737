import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useSafeBottomInset } from '@/hooks/useBottomInset';
import { createStyleHook, spacing } from '@/theme';

/** Holds a screen's main buttons below its scrolling content. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = useSafeBottomInset();
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
