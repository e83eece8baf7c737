import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName, radii, spacing, useColors } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color]) }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
