import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useColors } from '@/theme';

export function StatusDot({ color }: { color: ColorName }) {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: radii.pill } });
