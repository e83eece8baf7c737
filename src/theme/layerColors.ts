import type { Layer } from '@/api/features';

import { palettes, type ThemeName } from './colors';
import { useThemeName } from './useTheme';

type LayerPalette = Record<Layer, string>;

const layerPalettes: Record<ThemeName, LayerPalette> = {
  dark: {
    conflict: '#F05252',
    base: '#60A5FA',
    chokepoint: '#2DD4BF',
    quake: '#FBBF24',
    nuclear: '#A3E635',
    pipeline: '#FB923C',
    cable: '#22D3EE',
    cyber: '#C084FC',
    movement: '#F472B6',
    energy: '#FDE047',
  },
  light: {
    conflict: '#E03E3E',
    base: '#2563EB',
    chokepoint: '#0F766E',
    quake: '#CF8700',
    nuclear: '#4D7C0F',
    pipeline: '#DD6B14',
    cable: '#0E7490',
    cyber: '#9333EA',
    movement: '#DB2777',
    energy: '#A16207',
  },
};

/** More saturated than the threat colours for text, and the same in both themes. */
export const storyColors = {
  critical: '#EF4444',
  high: '#F97316',
  medium: palettes.dark.medium,
  low: '#64748B',
};

export function useLayerColors(): LayerPalette {
  return layerPalettes[useThemeName()];
}
