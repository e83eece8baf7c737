import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useColors } from '@/theme';

/** Pulses its children, which are cards and `SkeletonBlock`s in the shape of the content. */
export function Skeleton({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 14 }: SkeletonBlockProps) {
  const backgroundColor = useColors().border;
  return <View style={{ width, height, backgroundColor, borderRadius: radii.badge }} />;
}
