import type { Region } from '@/device/mapPrimitives.types';
import {
  getOffset,
  getWorldSize,
  getZoomForWorldSize,
  projectPosition,
  unprojectPoint,
  type WorldBounds,
  type WorldPoint,
} from '@/utils/mercator';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@/utils/tilePack';

export const MIN_ZOOM = MIN_TILE_ZOOM;
export const MAX_ZOOM = MAX_TILE_ZOOM + 1;
/** The least distance, in points, between a camera target and the edge of the uncovered area. */
const TARGET_MARGIN = 28;

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  /** The point at the centre of the whole map view. */
  center: WorldPoint;
  zoom: number;
}

export type Viewport = Camera & Size;

/** The heights, in points, that the header and a card cover. */
export interface Insets {
  top: number;
  bottom: number;
}

export type CameraTarget =
  { type: 'fit'; bounds: WorldBounds; maxZoom: number } | { type: 'reveal'; point: WorldPoint };

function translateY(point: WorldPoint, screenDistance: number, zoom: number): WorldPoint {
  return { x: point.x, y: point.y + screenDistance / getWorldSize(zoom) };
}

/**
 * Android reports the mean of the north and south latitudes, which on a Mercator map is nearer the
 * equator than the centre of the view. Returns `region` with the latitude of that centre.
 */
export function correctMeanLatitude(region: Region): Region {
  const { latitude, latitudeDelta } = region;
  const north = projectPosition([0, latitude + latitudeDelta / 2]);
  const south = projectPosition([0, latitude - latitudeDelta / 2]);
  return { ...region, latitude: unprojectPoint({ x: 0, y: (north.y + south.y) / 2 }).latitude };
}

/** A native region describes the part of the view above `bottomPadding`. */
export function convertRegionToCamera(
  region: Region,
  width: number,
  bottomPadding: number,
): Camera {
  // Android reports east minus west, which is negative across the antimeridian.
  const longitudeDelta =
    region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const zoom = getZoomForWorldSize((width * 360) / longitudeDelta);
  const regionCenter = projectPosition([region.longitude, region.latitude]);
  return { center: translateY(regionCenter, bottomPadding / 2, zoom), zoom };
}

export function convertCameraToRegion(
  { center, zoom }: Camera,
  width: number,
  bottomPadding: number,
): Region {
  const longitudeDelta = (width * 360) / getWorldSize(zoom);
  return {
    ...unprojectPoint(translateY(center, -bottomPadding / 2, zoom)),
    longitudeDelta,
    // The map fits both deltas, so a small latitudeDelta lets longitudeDelta set the zoom.
    latitudeDelta: longitudeDelta / 100,
  };
}

function centerBetweenInsets(point: WorldPoint, zoom: number, insets: Insets): Camera {
  return { center: translateY(point, (insets.bottom - insets.top) / 2, zoom), zoom };
}

function fitBounds(bounds: WorldBounds, maxZoom: number, size: Size, insets: Insets): Camera {
  const width = size.width - 2 * TARGET_MARGIN;
  const height = Math.max(1, size.height - insets.top - insets.bottom - 2 * TARGET_MARGIN);
  const fittedZoom = getZoomForWorldSize(Math.min(width / bounds.width, height / bounds.height));
  const zoom = Math.max(MIN_ZOOM, Math.min(fittedZoom, maxZoom));
  return centerBetweenInsets(bounds.center, zoom, insets);
}

/** Returns the camera that shows `target` between `insets`, or null when no move is needed. */
export function resolveCameraTarget(
  target: CameraTarget,
  viewport: Viewport,
  insets: Insets,
): Camera | null {
  if (target.type === 'fit') return fitBounds(target.bounds, target.maxZoom, viewport, insets);

  const offset = getOffset(viewport.center, target.point);
  const worldSize = getWorldSize(viewport.zoom);
  const screenY = viewport.height / 2 + offset.y * worldSize;
  const isVisible =
    Math.abs(offset.x) * worldSize <= viewport.width / 2 - TARGET_MARGIN &&
    screenY >= insets.top + TARGET_MARGIN &&
    screenY <= viewport.height - insets.bottom - TARGET_MARGIN;
  return isVisible ? null : centerBetweenInsets(target.point, viewport.zoom, insets);
}
