import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { geoArea } from 'd3-geo';
import type { Position } from 'geojson';
import { feature } from 'topojson-client';
import { presimplify, simplify, sphericalTriangleArea } from 'topojson-simplify';
import type { Topology } from 'topojson-specification';

import { projectToOutline, type CountryOutline, type Point } from '@/utils/outlineProjection';

import { countryAtlas, loadCountries, measurePolygonArea, type Country } from './baseMap/geography';

const OUTPUT_PATH = 'assets/map/outlines.json';
const MAX_OUTPUT_BYTES = 250_000;

// Areas are in steradians. One steradian is about 40 million square kilometres.
const MIN_VERTEX_AREA = 1e-6;
const MIN_ISLAND_AREA = 2e-5;
const SMALL_COUNTRY_AREA = 1e-3;
// Fractions of the area of a country's largest polygon.
const MIN_ISLAND_FRACTION = 0.02;
const MAIN_LANDMASS_FRACTION = 0.25;

/** Simplifies every arc except those of small countries, which are shown much closer. */
function simplifyAtlas(): Topology {
  const weighted = presimplify(countryAtlas, sphericalTriangleArea);
  const detailed = simplify(weighted, 0);
  const simplified = simplify(weighted, MIN_VERTEX_AREA);
  const detailedIndexes = new Set(
    countryAtlas.objects.countries.geometries
      .filter((area) => geoArea(feature(countryAtlas, area)) < SMALL_COUNTRY_AREA)
      .flatMap((area) => area.arcs.flat(2))
      // TopoJSON refers to a reversed arc by the complement of its index.
      .map((index) => (index < 0 ? ~index : index)),
  );
  detailed.arcs.forEach((arc, index) => {
    if (detailedIndexes.has(index)) simplified.arcs[index] = arc;
  });
  return simplified;
}

function projectRing(ring: Position[]): Point[] {
  const longitudes = ring.map(([longitude = 0]) => longitude);
  const crossesAntimeridian = Math.max(...longitudes) - Math.min(...longitudes) > 180;
  return ring.map(([longitude = 0, latitude = 0]) => {
    const unwrapped = crossesAntimeridian && longitude < 0 ? longitude + 360 : longitude;
    const { x, y } = projectToOutline({ latitude, longitude: unwrapped });
    return { x: Math.round(x), y: Math.round(y) };
  });
}

function computeBox(points: Point[]): [x: number, y: number, width: number, height: number] {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return [x, y, Math.max(...xValues) - x, Math.max(...yValues) - y];
}

function encodePolygon(rings: Point[][]): CountryOutline['polygons'][number] {
  const box = computeBox(rings.flat());
  let cursor = { x: box[0], y: box[1] };
  const subpaths = rings.map((ring) => {
    const steps = ring.map((point) => {
      const step = `${point.x - cursor.x} ${point.y - cursor.y}`;
      cursor = point;
      return step;
    });
    // "z" replaces the last step, which returns to the ring's first point.
    return `m${steps[0]}l${steps.slice(1, -1).join(' ')}z`;
  });
  return { box, path: subpaths.join('').replaceAll(' -', '-') };
}

function createOutline({ geometry }: Country): CountryOutline {
  const largestArea = Math.max(...geometry.coordinates.map(measurePolygonArea));
  const selectPolygons = (minArea: number) =>
    geometry.coordinates
      .filter((polygon) => measurePolygonArea(polygon) >= minArea)
      .map((polygon) => polygon.map(projectRing));

  const minIslandArea = Math.min(MIN_ISLAND_AREA, largestArea * MIN_ISLAND_FRACTION);
  return {
    frame: computeBox(selectPolygons(largestArea * MAIN_LANDMASS_FRACTION).flat(2)),
    polygons: selectPolygons(minIslandArea).map(encodePolygon),
  };
}

// Antarctica reaches the pole, which Mercator cannot show.
const countries = loadCountries(simplifyAtlas()).filter(({ code }) => code !== 'AQ');
const json = JSON.stringify(
  Object.fromEntries(countries.map((country) => [country.code, createOutline(country)])),
);
if (json.length > MAX_OUTPUT_BYTES) {
  throw new Error(`${OUTPUT_PATH} has ${json.length} bytes; the maximum is ${MAX_OUTPUT_BYTES}`);
}
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, json);
console.log(`${OUTPUT_PATH}: ${countries.length} countries, ${json.length} bytes`);
