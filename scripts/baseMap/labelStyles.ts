import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { LonLat } from './geography';
import type { TileColors } from './tileColors';

type LabelKind = 'country' | 'ocean' | 'sea' | 'capital' | 'city';

export interface Label {
  kind: LabelKind;
  /** Lines are separated by "\n". */
  text: string;
  position: LonLat;
  minZoom: number;
  /** Whether the label may be centred on `position` to avoid a collision. */
  canMoveTo?: (position: LonLat) => boolean;
}

const FONT_FACES = ['400Regular_Italic', '500Medium', '600SemiBold'] as const;

interface LabelStyle {
  face: (typeof FONT_FACES)[number];
  size: number;
  letterSpacing: number;
  color: keyof TileColors;
}

const LABEL_STYLES: Record<LabelKind, LabelStyle> = {
  country: { face: '600SemiBold', size: 10.5, letterSpacing: 0.9, color: 'countryLabel' },
  ocean: { face: '400Regular_Italic', size: 11.5, letterSpacing: 1.6, color: 'seaLabel' },
  sea: { face: '400Regular_Italic', size: 10.5, letterSpacing: 0.3, color: 'seaLabel' },
  capital: { face: '500Medium', size: 11, letterSpacing: 0, color: 'capitalLabel' },
  city: { face: '500Medium', size: 10.5, letterSpacing: 0, color: 'countryLabel' },
};

// At low zooms a name has to fit inside a smaller shape.
const FONT_SCALE_BY_ZOOM: Record<number, number> = { 2: 0.86, 3: 0.86, 4: 0.95 };

export function registerFonts(): void {
  for (const face of FONT_FACES) {
    const fontPath = require.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`);
    GlobalFonts.registerFromPath(fontPath, `Inter_${face}`);
  }
}

/** Sets the font of `context` for measuring or drawing, and returns the style that it applied. */
export function applyLabelStyle(context: SKRSContext2D, kind: LabelKind, zoom: number) {
  const { face, size, letterSpacing, color } = LABEL_STYLES[kind];
  const fontSize = size * (FONT_SCALE_BY_ZOOM[zoom] ?? 1);
  context.font = `${fontSize}px Inter_${face}`;
  context.letterSpacing = `${letterSpacing}px`;
  return { color, fontSize, lineHeight: Math.round(fontSize * 1.2) };
}

export function isSettlement({ kind }: Label): boolean {
  return kind === 'capital' || kind === 'city';
}
