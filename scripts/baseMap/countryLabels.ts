import { getCountryDataList } from 'countries-list';
import { geoContains, geoPath } from 'd3-geo';
import type { Polygon } from 'geojson';
import polylabel from 'polylabel';

import { findMainLandmass, loadCountries, type LonLat } from './geography';
import type { Label } from './labelStyles';
import { createProjection } from './projection';

const COUNTRY_NAMES: Record<string, string> = {
  ...Object.fromEntries(getCountryDataList().map(({ iso2, name }) => [iso2, name])),
  AE: 'UAE',
  AX: 'Åland',
  BA: 'Bosnia and Herz.',
  BL: 'St Barthélemy',
  CD: 'DR Congo',
  CG: 'Congo',
  CI: 'Côte d’Ivoire',
  CW: 'Curaçao',
  GS: 'South Georgia',
  HM: 'Heard Island',
  IO: 'Chagos Archipelago',
  PS: 'West\nBank',
  ST: 'São Tomé and Príncipe',
  TF: 'Kerguelen',
  TL: 'Timor-Leste',
  VC: 'St Vincent',
};

// The label of such an enclave would cover the city beside it.
const UNLABELLED_CODES = new Set(['HK', 'MO', 'VA']);

/** For shapes whose widest part is a poor position, or which are narrower than their name. */
// prettier-ignore
const POSITION_OVERRIDES: Record<string, LonLat[]> = {
  CA: [[-105, 57]], CL: [[-71, -30]], CN: [[103, 34.5]], CY: [[32.8, 34.45]], GB: [[-2, 53.9]],
  HR: [[16.3, 45.55]], ID: [[114, -1.8]], IL: [[34.8, 30.75]], JP: [[139, 36.8]],
  LB: [[35.6, 34.2]], MY: [[102.2, 4.3]], NO: [[9, 61.3]], NZ: [[172, -42.3]], PH: [[122.8, 12]],
  PS: [[35.33, 32.27]], RU: [[46, 58], [100, 62]], SE: [[16, 64]], UA: [[31.2, 49]],
  US: [[-99, 39.3]], VN: [[108.3, 14.3]], IT: [[12.4, 43.2]], SO: [[46.3, 3.6]],
};

/** Earlier for states that analysts look for first; later for microstates in crowded areas. */
// prettier-ignore
const MIN_ZOOM_OVERRIDES: Record<string, number> = {
  AR: 2, CD: 2, FR: 2, ID: 2, JP: 2, KZ: 2, NG: 2, SA: 2, TR: 2, UA: 2, ZA: 2,
  AF: 3, CU: 3, DE: 3, GB: 3, IT: 3, KR: 3, NZ: 3, PH: 3, PK: 3, SY: 3, TW: 3, VN: 3,
  CO: 3, MG: 3, MM: 3, SO: 3, TZ: 3, VE: 3,
  AE: 4, AZ: 4, BD: 4, GE: 4, IL: 4, KP: 4, LB: 4, LK: 4, QA: 4, IE: 4, PT: 4, LA: 4, JO: 4,
  MY: 4,
  AD: 6, GG: 6, GI: 6, IM: 6, JE: 6, LI: 6, MC: 6, PS: 6, SM: 6, AX: 6, LU: 6,
};

const MAX_LINE_LENGTH = 10;
const CHARACTER_WIDTH_POINTS = 6.4;
// A label is wider than it is tall, so it needs more clearance to the east and west.
const LONGITUDE_COMPRESSION = 2;
// By this zoom every country is labelled that has the space.
const SMALL_COUNTRY_ZOOM = 5;

function getLongestLineLength(text: string): number {
  return Math.max(...text.split('\n').map((line) => line.length));
}

/** Breaks a long name into the two most even lines. */
function wrapName(name: string): string {
  if (name.length <= MAX_LINE_LENGTH) return name;
  return [...name.matchAll(/ /g)]
    .map(({ index }) => `${name.slice(0, index)}\n${name.slice(index + 1)}`)
    .reduce((a, b) => (getLongestLineLength(a) <= getLongestLineLength(b) ? a : b), name);
}

function findLabelPosition({ coordinates }: Polygon): LonLat {
  const compressedRings = coordinates.map((ring) =>
    ring.map(([longitude = 0, latitude = 0]): LonLat => [
      longitude / LONGITUDE_COMPRESSION,
      latitude,
    ]),
  );
  const [x = 0, y = 0] = polylabel(compressedRings, 0.01);
  return [x * LONGITUDE_COMPRESSION, y];
}

/** Returns the first zoom at which a square with the area of `landmass` is as wide as `text`. */
function computeMinZoom(landmass: Polygon, text: string): number {
  const sizeAtZoomZero = Math.sqrt(geoPath(createProjection(0)).area(landmass));
  const textWidth = getLongestLineLength(text) * CHARACTER_WIDTH_POINTS;
  return Math.min(SMALL_COUNTRY_ZOOM, Math.ceil(Math.log2(textWidth / sizeAtZoomZero)));
}

/** Returns the labels in order of priority. */
export function listCountryLabels(): Label[] {
  const countries = loadCountries();
  const labels = countries.flatMap(({ code, geometry }): Label[] => {
    const name = COUNTRY_NAMES[code];
    if (!name || UNLABELLED_CODES.has(code)) return [];

    const landmass = findMainLandmass(geometry);
    const text = wrapName(name).toUpperCase();
    return (POSITION_OVERRIDES[code] ?? [findLabelPosition(landmass)]).map((position) => ({
      kind: 'country',
      text,
      position,
      minZoom: MIN_ZOOM_OVERRIDES[code] ?? computeMinZoom(landmass, text),
      canMoveTo: (target) =>
        countries.every((other) => other.code === code || !geoContains(other.geometry, target)),
    }));
  });
  return labels.sort((first, second) => first.minZoom - second.minZoom);
}
