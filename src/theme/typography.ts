import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 11, lineHeight: 16, letterSpacing: 0.6 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
export type FontWeight = Exclude<keyof typeof fontFamilies, 'mono'>;
