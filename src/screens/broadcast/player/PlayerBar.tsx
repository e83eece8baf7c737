import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';
import { playerColors } from '@/theme/playerColors';

/** A row over the video at one `edge` of the screen, with its content inside the safe area. */
export function PlayerBar({ edge, children }: PropsWithChildren<{ edge: 'top' | 'bottom' }>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const edgeStyle =
    edge === 'top' ? { top: 0, paddingTop: top } : { bottom: 0, paddingBottom: bottom };

  return (
    <View style={[styles.bar, edgeStyle, { paddingLeft: left, paddingRight: right }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: playerColors.scrim },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
