import { DefaultTheme, type Theme } from '@react-navigation/native';

import { useColors, useThemeName } from '@/theme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useThemeName() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.critical,
    },
  };
}
