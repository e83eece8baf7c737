import type { LatLng } from '@/device/mapPrimitives.types';

/** The size of a tile on screen at its own zoom. */
export const TILE_SIZE_POINTS = 256;

export type Position = [longitude: number, latitude: number];

/** Web Mercator coordinates, from 0 to 1 eastwards and southwards. `x` repeats with period 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldBounds {
  center: WorldPoint;
  width: number;
  height: number;
}

/** Returns the width of the world in screen points at `zoom`. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / TILE_SIZE_POINTS);
}

export function projectPosition([longitude, latitude]: Position): WorldPoint {
  const mercatorY = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return { x: 0.5 + longitude / 360, y: 0.5 - mercatorY / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLng {
  return {
    latitude: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    longitude: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Returns the shortest vector from `origin` to `target`, which may cross the antimeridian. */
export function getOffset(origin: WorldPoint, target: WorldPoint): WorldPoint {
  const deltaX = target.x - origin.x;
  return { x: deltaX - Math.round(deltaX), y: target.y - origin.y };
}

export function getDistance(origin: WorldPoint, target: WorldPoint): number {
  const { x, y } = getOffset(origin, target);
  return Math.hypot(x, y);
}

/** Returns the narrowest bounds of `points`, which leave out their widest gap in longitude. */
export function computeBounds(points: WorldPoint[]): WorldBounds {
  const xValues = points.map(({ x }) => x).sort((first, second) => first - second);
  const yValues = points.map(({ y }) => y);

  let previousX = Math.max(...xValues) - 1;
  let widestGap = 0;
  let west = 0;
  for (const x of xValues) {
    if (x - previousX > widestGap) {
      widestGap = x - previousX;
      west = x;
    }
    previousX = x;
  }

  const width = Math.max(0, 1 - widestGap);
  const north = Math.min(...yValues);
  const height = Math.max(...yValues) - north;
  return { center: { x: west + width / 2, y: north + height / 2 }, width, height };
}

export function doBoundsIntersect(first: WorldBounds, second: WorldBounds): boolean {
  const offset = getOffset(first.center, second.center);
  return (
    Math.abs(offset.x) <= (first.width + second.width) / 2 &&
    Math.abs(offset.y) <= (first.height + second.height) / 2
  );
}
