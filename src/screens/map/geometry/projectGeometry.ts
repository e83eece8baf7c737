import {
  computeBounds,
  type Position,
  projectPosition,
  type WorldBounds,
  type WorldPoint,
} from '@/utils/mercator';

import type { MapItem } from '../mapItems';

export interface ProjectedGeometry {
  /** The lines of a route, or the outer and inner rings of an area. */
  paths: WorldPoint[][];
  bounds: WorldBounds;
}

function listPaths(geometry: MapItem['geometry']): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

// The scene index is rebuilt for each new story, while the shapes stay the same.
const projectionCache = new WeakMap<MapItem['geometry'], ProjectedGeometry>();

export function projectGeometry(geometry: MapItem['geometry']): ProjectedGeometry {
  const cachedProjection = projectionCache.get(geometry);
  if (cachedProjection) return cachedProjection;

  const paths = listPaths(geometry).map((path) => path.map(projectPosition));
  const projection = { paths, bounds: computeBounds(paths.flat()) };
  projectionCache.set(geometry, projection);
  return projection;
}
