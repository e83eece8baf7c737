import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyleHook, useThemeName } from '@/theme';

/** A translucent surface that floats over content. Android draws it without the blur. */
export function GlassView({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  const themeName = useThemeName();
  return (
    <View style={[styles.container, style]} {...props}>
      <BlurView intensity={60} tint={themeName} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
  tint: { backgroundColor: colors.glass },
}));
