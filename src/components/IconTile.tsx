import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName, radii, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'link', size = 36 }: IconTileProps) {
  const colors = useColors();
  const backgroundColor = color === 'link' ? colors.linkTint : applyOpacity(colors[color]);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
