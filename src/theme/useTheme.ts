import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { type Palette, palettes, type ThemeName } from './colors';

/** Sets the theme of a subtree, whatever the user's preference. */
export const ThemeOverrideContext = createContext<ThemeName | null>(null);

export function useThemeName(): ThemeName {
  const themeOverride = use(ThemeOverrideContext);
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  if (themeOverride) return themeOverride;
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
