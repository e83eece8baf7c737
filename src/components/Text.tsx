import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useColors,
} from '@/theme';

const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives digits one width. Inter widens hyphens too, so it is off for prose. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
