import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { type Palette, palettes, type ThemeName } from './colors';

export function useThemeName(): ThemeName {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  if (appearance !== 'system') return appearance;
  return systemScheme === 'light' ? 'light' : 'dark';
}

export function useColors(): Palette {
  return palettes[useThemeName()];
}

/** Builds a style sheet for each theme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
