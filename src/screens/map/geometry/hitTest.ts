import { getDistance, getOffset, getWorldSize, type WorldPoint } from '@/utils/mercator';

import type { MapMarker } from './clustering';
import type { MapShape, Scene } from './scene';
import type { MapItem } from '../mapItems';

// Distances in screen points.
const TOUCH_RADIUS = 22;
const MARKER_RADIUS = 14;
/** A line this much further from the tap than the nearest one is an equally likely target. */
const LINE_AMBIGUITY = 6;

type TapResult =
  | { type: 'items'; items: MapItem[] }
  | { type: 'cluster'; point: WorldPoint; expansionZoom: number };

function getSegmentDistance(point: WorldPoint, start: WorldPoint, end: WorldPoint): number {
  const segment = getOffset(start, end);
  const offset = getOffset(start, point);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  const projection = squaredLength && (offset.x * segment.x + offset.y * segment.y) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(offset.x - fraction * segment.x, offset.y - fraction * segment.y);
}

function getLineDistance(point: WorldPoint, { paths }: MapShape): number {
  return Math.min(
    ...paths.flatMap((path) =>
      path.map((end, index) => getSegmentDistance(point, path[index - 1] ?? end, end)),
    ),
  );
}

/** Applies the even-odd rule, which also excludes holes. */
function isInsideArea({ x, y }: WorldPoint, { paths }: MapShape): boolean {
  const crossings = paths.flatMap((ring) =>
    ring.filter((end, index) => {
      const start = ring[index - 1] ?? end;
      if (start.y > y === end.y > y) return false;
      return x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
    }),
  );
  return crossings.length % 2 === 1;
}

/** Returns the `candidates` within TOUCH_RADIUS, nearest first. */
function findNearest<Candidate>(
  candidates: Candidate[],
  measureDistance: (candidate: Candidate) => number,
): { candidate: Candidate; distance: number }[] {
  return candidates
    .map((candidate) => ({ candidate, distance: measureDistance(candidate) }))
    .filter(({ distance }) => distance <= TOUCH_RADIUS)
    .sort((first, second) => first.distance - second.distance);
}

function resolveMarkerTap(marker: MapMarker, markers: MapMarker[], worldSize: number): TapResult {
  const { point, expansionZoom } = marker;
  if (expansionZoom !== undefined) return { type: 'cluster', point, expansionZoom };

  const overlappedMarkers = markers.filter(
    (other) => other !== marker && getDistance(point, other.point) * worldSize <= MARKER_RADIUS,
  );
  return { type: 'items', items: [marker, ...overlappedMarkers].flatMap(({ items }) => items) };
}

/** Replaces the native hit tests, which differ by platform and fail at the antimeridian. */
export function resolveTap({ markers, shapes }: Scene, point: WorldPoint, zoom: number): TapResult {
  const worldSize = getWorldSize(zoom);
  const lines = shapes.filter(({ feature }) => feature.geometry.type === 'MultiLineString');
  const areas = shapes.filter(({ feature }) => feature.geometry.type === 'MultiPolygon');

  const [markerHit] = findNearest(
    markers,
    (marker) => getDistance(point, marker.point) * worldSize,
  );
  const lineHits = findNearest(lines, (line) => getLineDistance(point, line) * worldSize);
  const lineDistance = lineHits[0]?.distance ?? Infinity;
  if (markerHit && markerHit.distance - MARKER_RADIUS <= lineDistance) {
    return resolveMarkerTap(markerHit.candidate, markers, worldSize);
  }

  const hitLines = lineHits
    .filter(({ distance }) => distance <= lineDistance + LINE_AMBIGUITY)
    .map(({ candidate }) => candidate);
  const hitAreas = areas.filter((area) => isInsideArea(point, area));
  return { type: 'items', items: [...hitLines, ...hitAreas].map(({ feature }) => feature) };
}
