import type { LatLng } from '@/device/mapPrimitives.types';

import { projectPosition } from './mercator';

/** The width of the world in the Mercator units that country outlines are stored in. */
export const OUTLINE_WORLD_SIZE = 14_400;

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export interface CountryOutline {
  /** `[x, y, width, height]` of the main landmasses, without remote territories. */
  frame: number[];
  /** `box` is `[x, y, width, height]`; `path` is SVG path data relative to that corner. */
  polygons: { box: number[]; path: string }[];
}

export function projectToOutline({ latitude, longitude }: LatLng): Point {
  const { x, y } = projectPosition([longitude, latitude]);
  return { x: x * OUTLINE_WORLD_SIZE, y: y * OUTLINE_WORLD_SIZE };
}
