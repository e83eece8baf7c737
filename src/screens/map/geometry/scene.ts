import type { BBox } from 'geojson';

import {
  doBoundsIntersect,
  getOffset,
  getWorldSize,
  unprojectPoint,
  type WorldBounds,
} from '@/utils/mercator';

import {
  buildClusterIndexes,
  type ClusterIndex,
  getClusterLevel,
  type MapMarker,
  queryMarkers,
} from './clustering';
import { type ProjectedGeometry, projectGeometry } from './projectGeometry';
import type { Viewport } from './viewport';
import { isPointItem, type MapItem, type ShapeFeature } from '../mapItems';

/** With the one marker that highlights the selection, at most 150 are mounted. */
const MAX_MARKER_COUNT = 149;
/** Items this many points outside the view stay mounted, so a short pan shows no gap. */
const CULLING_MARGIN = 64;
const MIN_CLUSTER_SPACING = 29;
const SEPARATION_PASS_COUNT = 3;

export interface MapShape extends ProjectedGeometry {
  feature: ShapeFeature;
}

interface SceneIndex {
  clusterIndexes: ClusterIndex[];
  shapes: MapShape[];
}

/** What the map mounts for one viewport. */
export interface Scene {
  markers: MapMarker[];
  shapes: MapShape[];
}

export function buildSceneIndex(items: MapItem[]): SceneIndex {
  return {
    clusterIndexes: buildClusterIndexes(items.filter(isPointItem)),
    shapes: items.flatMap((item) =>
      isPointItem(item) ? [] : { feature: item, ...projectGeometry(item.geometry) },
    ),
  };
}

function convertToBox({ center, width, height }: WorldBounds): BBox {
  const southWest = unprojectPoint({ x: center.x - width / 2, y: center.y + height / 2 });
  const north = unprojectPoint({ x: center.x, y: center.y - height / 2 }).latitude;
  return [southWest.longitude, southWest.latitude, southWest.longitude + width * 360, north];
}

/** Uses a coarser level while there are too many markers, so that no item is dropped. */
function listMarkers(indexes: ClusterIndex[], box: BBox, level: number): MapMarker[] {
  const markers = indexes.flatMap((index) => queryMarkers(index, box, level));
  return markers.length > MAX_MARKER_COUNT && level > 0
    ? listMarkers(indexes, box, level - 1)
    : markers.slice(0, MAX_MARKER_COUNT);
}

/** Moves each cluster off the markers that it overlaps. Only a cluster has no exact position. */
function separateClusters(markers: MapMarker[], minDistance: number): void {
  const clusters = markers.filter((marker) => marker.isCluster);
  for (let pass = 0; pass < SEPARATION_PASS_COUNT; pass++) {
    for (const cluster of clusters) {
      for (const other of markers) {
        if (other === cluster || Math.abs(other.point.y - cluster.point.y) >= minDistance) continue;
        const { x, y } = getOffset(other.point, cluster.point);
        if (Math.hypot(x, y) >= minDistance) continue;
        const angle = Math.atan2(y, x);
        cluster.point = {
          x: other.point.x + Math.cos(angle) * minDistance,
          y: other.point.y + Math.sin(angle) * minDistance,
        };
      }
    }
  }
}

export function computeScene(index: SceneIndex, viewport: Viewport): Scene {
  const worldSize = getWorldSize(viewport.zoom);
  const bounds = {
    center: viewport.center,
    width: (viewport.width + 2 * CULLING_MARGIN) / worldSize,
    height: (viewport.height + 2 * CULLING_MARGIN) / worldSize,
  };

  const level = getClusterLevel(viewport.zoom);
  const markers = listMarkers(index.clusterIndexes, convertToBox(bounds), level);
  separateClusters(markers, MIN_CLUSTER_SPACING / worldSize);
  const shapes = index.shapes.filter((shape) => doBoundsIntersect(shape.bounds, bounds));
  return { markers, shapes };
}
