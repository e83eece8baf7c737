import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { applyOpacity, useColors } from '@/theme';

/** Fades the fragments of the map that show around the tab bar. */
export function TabBarScrim() {
  const { background } = useColors();
  const height = useBottomInset();
  return (
    <LinearGradient
      colors={[applyOpacity(background, 0), applyOpacity(background, 0.9)]}
      locations={[0, 0.6]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
});
