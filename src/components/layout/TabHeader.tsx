import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { StatusDot } from '../badges/StatusDot';
import { Text } from '../Text';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  isLive?: boolean;
}

/** The large title of a tab. `children` are its icon buttons. */
export function TabHeader({ title, subtitle, isLive, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <View style={styles.subtitleLine}>
          {isLive && <StatusDot color="success" />}
          <Text variant="caption" color="textTertiary" style={styles.text}>
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
