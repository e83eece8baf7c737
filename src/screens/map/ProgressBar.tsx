import { View } from 'react-native';

import { type ColorName, createStyleHook, radii, useColors } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  width: number;
  color: ColorName;
}

export function ProgressBar({ fraction, width, color }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={[styles.bar, { width }]}>
      <View style={[styles.bar, { width: width * fraction, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
}));
