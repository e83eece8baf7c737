import { palettes, type ThemeName } from '@/theme/colors';

export type TileColors = ReturnType<typeof getTileColors>;

function parseHexColor(hexColor: string): Buffer {
  return Buffer.from(hexColor.slice(1), 'hex');
}

function mixColors(from: string, to: string, fraction: number): string {
  const target = parseHexColor(to);
  const channels = parseHexColor(from).map((value, index) =>
    Math.round(value + (target.readUInt8(index) - value) * fraction),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function getTileColors(themeName: ThemeName) {
  const { link, mapBorder, mapLabel, mapLand, mapWater, textSecondary } = palettes[themeName];
  return {
    water: mapWater,
    land: mapLand,
    shoreline: mixColors(mapLand, mapBorder, 0.75),
    border: mapBorder,
    disputedBorder: mixColors(mapBorder, mapLabel, 0.5),
    countryLabel: mapLabel,
    capitalLabel: textSecondary,
    seaLabel: mixColors(mixColors(mapLabel, link, 0.32), mapWater, 0.1),
  };
}

/** Returns 16 RGB colours: the flat colours, and the anti-aliasing steps between them. */
export function createPngPalette(colors: TileColors): Buffer[] {
  const ramps: [from: string, to: string, fractions: number[]][] = [
    [colors.water, colors.land, [0, 0.5, 1]],
    [colors.land, colors.border, [0.25, 0.5, 0.75, 1]],
    [colors.border, colors.countryLabel, [0.25, 0.5, 0.75, 1]],
    [colors.countryLabel, colors.capitalLabel, [1]],
    [colors.water, colors.seaLabel, [0.2, 0.45, 0.75, 1]],
  ];
  return ramps.flatMap(([from, to, fractions]) =>
    fractions.map((fraction) => parseHexColor(mixColors(from, to, fraction))),
  );
}
