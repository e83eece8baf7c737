import {
  computeBounds,
  type Position,
  projectPosition,
  type WorldBounds,
  type WorldPoint,
} from './mercator';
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

export function projectGeometry(geometry: MapItem['geometry']): ProjectedGeometry {
  const paths = listPaths(geometry).map((path) => path.map(projectPosition));
  return { paths, bounds: computeBounds(paths.flat()) };
}
