import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface CalloutProps extends PropsWithChildren {
  icon?: IconName;
  iconColor?: ColorName;
}

/** A short explanation or status in a card. `children` is its text. */
export function Callout({
  icon = 'information-circle-outline',
  iconColor = 'textSecondary',
  children,
}: CalloutProps) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text variant="label" weight="regular" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 14 },
  text: { flex: 1 },
});
