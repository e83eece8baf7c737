import { geoMercator, geoPath, type GeoPermissibleObjects, type GeoProjection } from 'd3-geo';

import { getWorldSize } from '@/utils/mercator';

import type { LonLat } from './geography';

export interface Point {
  x: number;
  y: number;
}

/** Web Mercator, without great-circle resampling, so that a border on a parallel stays straight. */
export function createProjection(zoom: number): GeoProjection {
  const worldSize = getWorldSize(zoom);
  return geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2])
    .precision(0);
}

export function projectPosition(position: LonLat, zoom: number): Point {
  const projected = createProjection(zoom)(position);
  if (!projected) throw new RangeError(`position [${position}] cannot be projected`);
  return { x: projected[0], y: projected[1] };
}

/** Returns the lines or closed rings of `geometry` in points, cut at the antimeridian. */
export function projectLines(geometry: GeoPermissibleObjects, zoom: number): Point[][] {
  const lines: Point[][] = [];
  let line: Point[] = [];
  geoPath(createProjection(zoom), {
    moveTo(x, y) {
      line = [{ x, y }];
      lines.push(line);
    },
    lineTo: (x, y) => line.push({ x, y }),
    closePath: () => line.push(...line.slice(0, 1)),
    beginPath() {},
    arc() {},
  })(geometry);
  return lines;
}
