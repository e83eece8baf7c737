export type ThemeName = 'dark' | 'light';

const dark = {
  background: '#0A0E1A',
  surface: '#141824',
  surfaceRaised: '#1D2333',
  glass: 'rgba(20, 24, 36, 0.92)',
  backdrop: 'rgba(3, 5, 12, 0.7)',
  border: 'rgba(255, 255, 255, 0.09)',
  track: '#39425A',

  textPrimary: '#F5F7FA',
  textSecondary: '#A9B5C6',
  textTertiary: '#8592A6',

  link: '#60A5FA',
  linkTint: '#182745',
  highlight: '#60A5FA',
  buttonPrimary: '#2563EB',
  buttonDestructive: '#DC2626',
  onButton: '#FFFFFF',
  pro: '#D9A441',
  onPro: '#1A1405',
  success: '#10B981',

  critical: '#F87171',
  high: '#FB923C',
  medium: '#EAB308',
  low: '#94A3B8',

  mapWater: '#080D1A',
  mapLand: '#182032',
  mapBorder: '#33405A',
  mapLabel: '#7C8AA3',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  background: '#F4EFE7',
  surface: '#FFFCF7',
  surfaceRaised: '#F1EADF',
  glass: 'rgba(255, 252, 247, 0.94)',
  backdrop: 'rgba(18, 20, 22, 0.45)',
  border: '#E8DFD2',
  track: '#C9C1B3',

  textPrimary: '#121416',
  textSecondary: '#4B4F56',
  textTertiary: '#63676E',

  link: '#1F4E79',
  linkTint: '#E3EAF6',
  highlight: '#1D6FF2',
  buttonPrimary: '#1F4E79',
  buttonDestructive: '#B02E2E',
  onButton: '#FFFFFF',
  pro: '#D9A441',
  onPro: '#1A1405',
  success: '#036848',

  critical: '#B02E2E',
  high: '#9C410C',
  medium: '#785900',
  low: '#5B5F66',

  mapWater: '#D8E6F3',
  mapLand: '#F4EFE7',
  mapBorder: '#BDB6A8',
  mapLabel: '#6B6F76',
};

export const palettes: Record<ThemeName, Palette> = { dark, light };

const TINT_OPACITY = 0.14;

/** Appends an alpha channel to a `#RRGGBB` colour. The default is the tint behind a badge. */
export function applyOpacity(hexColor: string, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
