import type { LatLng } from '@/device/mapPrimitives.types';
import outlinesJson from '@assets/map/outlines.json';

import {
  OUTLINE_WORLD_SIZE,
  projectToOutline,
  type CountryOutline,
  type Rectangle,
} from './outlineProjection';

export interface MapFraming {
  /** ISO 3166-1 alpha-2. The country is highlighted, and framed unless `center` is given. */
  countryCode?: string;
  center?: LatLng;
  /** Degrees across the map's width. The default fits the country. */
  longitudeSpan?: number;
}

const outlines: Record<string, CountryOutline> = outlinesJson;

const UNITS_PER_DEGREE = OUTLINE_WORLD_SIZE / 360;
const FRAME_MARGIN_FACTOR = 1.3;
const MIN_LONGITUDE_SPAN = 6;
const MAX_SPAN_AROUND_CENTER = 36;
const WORLD_CENTER = { latitude: 25, longitude: 10 };

function parseBox([x = 0, y = 0, width = 0, height = 0]: number[]): Rectangle {
  return { x, y, width, height };
}

function computeFittingSpan(frame: Rectangle, aspectRatio: number): number {
  const width = Math.max(frame.width, frame.height * aspectRatio) * FRAME_MARGIN_FACTOR;
  return Math.max(MIN_LONGITUDE_SPAN, width / UNITS_PER_DEGREE);
}

/** Returns the visible rectangle in outline units. With no known subject it spans the world. */
export function computeViewport(
  { countryCode, center, longitudeSpan }: MapFraming,
  aspectRatio: number,
): Rectangle {
  const outline = countryCode ? outlines[countryCode] : undefined;
  const frame = outline && parseBox(outline.frame);
  const fittingSpan = frame ? computeFittingSpan(frame, aspectRatio) : 360;
  const span = longitudeSpan ?? Math.min(fittingSpan, center ? MAX_SPAN_AROUND_CENTER : 360);

  const { x, y } =
    frame && !center
      ? { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 }
      : projectToOutline(center ?? WORLD_CENTER);
  const width = span * UNITS_PER_DEGREE;
  const height = width / aspectRatio;
  return { x: x - width / 2, y: y - height / 2, width, height };
}

function hasOverlap(a: Rectangle, b: Rectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Returns SVG path data, by country code, for the polygons that reach into `viewport`. */
export function getVisiblePaths(viewport: Rectangle): Map<string, string> {
  const paths = new Map<string, string>();
  for (const [countryCode, { polygons }] of Object.entries(outlines)) {
    for (const { box, path } of polygons) {
      const bounds = parseBox(box);
      // The copies to the west and the east fill a viewport that crosses the antimeridian.
      for (const x of [bounds.x - OUTLINE_WORLD_SIZE, bounds.x, bounds.x + OUTLINE_WORLD_SIZE]) {
        if (!hasOverlap({ ...bounds, x }, viewport)) continue;
        paths.set(countryCode, `${paths.get(countryCode) ?? ''}M${x} ${bounds.y}${path}`);
      }
    }
  }
  return paths;
}
