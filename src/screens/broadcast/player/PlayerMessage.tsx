import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { sizes, spacing } from '@/theme';

const BAR_HEIGHT = sizes.touchTarget + 2 * spacing.md;

/** An `EmptyState` that stays clear of the player's bars, and scrolls in a short window. */
export function PlayerMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingVertical: BAR_HEIGHT } });
