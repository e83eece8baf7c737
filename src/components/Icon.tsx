import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useColors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
