import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, spacing, useColors } from '@/theme';

/** Keeps the status bar readable over the map and over content that scrolls under it. */
export function StatusBarScrim() {
  const { background } = useColors();
  const height = useSafeAreaInsets().top + spacing.lg;
  return (
    <LinearGradient
      colors={[background, applyOpacity(background, 0.8), applyOpacity(background, 0)]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
