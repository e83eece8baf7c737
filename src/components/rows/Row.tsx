import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from '../Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Shown after the title: a badge or a count. */
  titleAccessory?: ReactNode;
  trailing?: ReactNode;
}

export function getRowLabel({ title, subtitle }: RowProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

/** The layout of a list row. `LinkRow`, `SwitchRow` and `ChoiceRow` make it a control. */
export function Row({ title, subtitle, leading, titleAccessory, trailing }: RowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text weight="medium" style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
