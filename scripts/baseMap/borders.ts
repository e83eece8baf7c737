import type { MultiLineString, Position } from 'geojson';
import { mesh, neighbors } from 'topojson-client';

import { countryAtlas, getCountryCode } from './geography';

interface DisputedBorder {
  name: string;
  countryCodes: [string, string];
  /** Limits the dispute to a stretch. Without it the whole border is disputed. */
  bounds?: [west: number, south: number, east: number, north: number];
}

const DISPUTED_BORDERS: DisputedBorder[] = [
  { name: 'Kashmir Line of Control', countryCodes: ['IN', 'PK'], bounds: [73, 32.3, 78, 36] },
  { name: 'Siachen Glacier, south', countryCodes: ['KAS', 'IN'] },
  { name: 'Siachen Glacier, west', countryCodes: ['KAS', 'PK'] },
  { name: 'Siachen Glacier, north', countryCodes: ['KAS', 'CN'] },
  { name: 'Trans-Karakoram Tract', countryCodes: ['CN', 'PK'] },
  {
    name: 'Aksai Chin and the middle sector',
    countryCodes: ['CN', 'IN'],
    bounds: [77, 30, 82, 36],
  },
  { name: 'McMahon Line', countryCodes: ['CN', 'IN'], bounds: [91, 27, 98, 30] },
  { name: 'Bhutan and China', countryCodes: ['BT', 'CN'] },
  { name: 'Korean Military Demarcation Line', countryCodes: ['KP', 'KR'] },
  { name: 'Golan Heights', countryCodes: ['IL', 'SY'] },
  { name: 'Blue Line', countryCodes: ['IL', 'LB'] },
  { name: 'West Bank and Gaza', countryCodes: ['IL', 'PS'] },
  { name: 'Kosovo', countryCodes: ['RS', 'XK'] },
  { name: 'Western Sahara', countryCodes: ['EH', 'MA'] },
  { name: 'Halaib Triangle and Bir Tawil', countryCodes: ['EG', 'SD'], bounds: [33.1, 21, 37, 24] },
  { name: 'Abyei', countryCodes: ['SD', 'SS'], bounds: [27.7, 9, 29.2, 10.3] },
  { name: 'Ilemi Triangle', countryCodes: ['KE', 'SS'] },
  { name: 'Ogaden administrative line', countryCodes: ['ET', 'SO'], bounds: [41, 3, 49, 8] },
  { name: 'Essequibo', countryCodes: ['GY', 'VE'] },
];

export type Borders = Record<'recognised' | 'disputed', MultiLineString>;

function containsPosition({ bounds }: DisputedBorder, [lon = NaN, lat = NaN]: Position): boolean {
  if (!bounds) return true;
  const [west, south, east, north] = bounds;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Splits `line` into runs of recognised and disputed segments, and appends them to `borders`. */
function appendLine(borders: Borders, line: Position[], disputes: DisputedBorder[]): void {
  line.forEach((end, index) => {
    const start = line[index - 1];
    if (!start) return;
    const isDisputed = disputes.some(
      (dispute) => containsPosition(dispute, start) && containsPosition(dispute, end),
    );
    const runs = borders[isDisputed ? 'disputed' : 'recognised'].coordinates;
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === start) lastRun.push(end);
    else runs.push([start, end]);
  });
}

export function loadBorders(): Borders {
  const borders: Borders = {
    recognised: { type: 'MultiLineString', coordinates: [] },
    disputed: { type: 'MultiLineString', coordinates: [] },
  };
  const areas = countryAtlas.objects.countries.geometries;
  const adjacentPairs = neighbors(areas).flatMap((neighborIndexes, areaIndex) =>
    neighborIndexes
      .filter((neighborIndex) => neighborIndex > areaIndex)
      .map((neighborIndex) =>
        areas.filter((_, index) => [areaIndex, neighborIndex].includes(index)),
      ),
  );

  for (const geometries of adjacentPairs) {
    const codes = new Set(geometries.map(getCountryCode));
    if (codes.size === 1) continue;
    const disputes = DISPUTED_BORDERS.filter(({ countryCodes }) =>
      countryCodes.every((code) => codes.has(code)),
    );
    const border = mesh(
      countryAtlas,
      { type: 'GeometryCollection', geometries },
      (a, b) => a !== b,
    );
    border.coordinates.forEach((line) => appendLine(borders, line, disputes));
  }
  return borders;
}
