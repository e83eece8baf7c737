import type { BBox } from 'geojson';
import Supercluster from 'supercluster';

import { type Position, projectPosition, type WorldPoint } from '@/utils/mercator';

import { MAX_ZOOM } from './viewport';
import type { PointItem } from '../mapItems';

/** Items cluster only with others of their kind, within this radius in points. */
const CLUSTER_RADII = { story: 14, chokepoint: 20, site: 56, quake: 24 };

// The level grows faster than the zoom, which halves the radii between zoom 3 and MAX_ZOOM:
// an overview stays sparse, and a close view separates neighbouring sites.
const BASE_LEVEL = 3;
const LEVELS_PER_ZOOM = 1.25;
/** A native map reports a requested zoom with a rounding error. */
const ZOOM_TOLERANCE = 0.05;

export type MarkerKind = keyof typeof CLUSTER_RADII;

export interface MapMarker {
  kind: MarkerKind;
  point: WorldPoint;
  /** The strongest quake, or otherwise the earliest item of the input. */
  primaryItem: PointItem;
  items: PointItem[];
  /** Whether the marker shows a count at the centroid of `items`, instead of `primaryItem`. */
  isCluster: boolean;
  /** The zoom at which a cluster splits. Absent when it is still one at MAX_ZOOM. */
  expansionZoom?: number;
}

type PointProperties = { item: PointItem; rank: number };

export interface ClusterIndex {
  kind: MarkerKind;
  tree: Supercluster<PointProperties>;
  itemsByClusterId: Map<number, PointItem[]>;
}

export function getClusterLevel(zoom: number): number {
  const clampedZoom = Math.min(zoom + ZOOM_TOLERANCE, MAX_ZOOM);
  return Math.floor(BASE_LEVEL + (clampedZoom - BASE_LEVEL) * LEVELS_PER_ZOOM);
}

function getZoomForLevel(level: number): number | undefined {
  const zoom = BASE_LEVEL + (level - BASE_LEVEL) / LEVELS_PER_ZOOM;
  return zoom <= MAX_ZOOM ? zoom : undefined;
}

function getMarkerKind({ layer }: PointItem): MarkerKind {
  return layer === 'story' || layer === 'chokepoint' || layer === 'quake' ? layer : 'site';
}

export function buildClusterIndexes(items: PointItem[]): ClusterIndex[] {
  const kinds = [...new Set(items.map(getMarkerKind))];
  return kinds.map((kind) => {
    const tree = new Supercluster<PointProperties>({
      radius: CLUSTER_RADII[kind],
      extent: 256,
      // A node is scanned linearly, which an interpreter does slowly at the default size of 64.
      nodeSize: 8,
      maxZoom: getClusterLevel(MAX_ZOOM),
    });
    tree.load(
      items
        .filter((item) => getMarkerKind(item) === kind)
        .map((item, index) => ({
          type: 'Feature',
          geometry: item.geometry,
          properties: { item, rank: item.layer === 'quake' ? -item.magnitude : index },
        })),
    );
    return { kind, tree, itemsByClusterId: new Map() };
  });
}

/** Cached, because getLeaves searches the tree once for each cluster below `clusterId`. */
function getClusterItems({ tree, itemsByClusterId }: ClusterIndex, clusterId: number): PointItem[] {
  let items = itemsByClusterId.get(clusterId);
  if (!items) {
    const leaves = tree.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties);
    items = leaves.sort((first, second) => first.rank - second.rank).map(({ item }) => item);
    itemsByClusterId.set(clusterId, items);
  }
  return items;
}

export function queryMarkers(index: ClusterIndex, box: BBox, level: number): MapMarker[] {
  const { kind, tree } = index;
  return tree.getClusters(box, level).flatMap(({ geometry, properties }): MapMarker[] => {
    const hasLeaves = 'cluster_id' in properties;
    const items = hasLeaves ? getClusterItems(index, properties.cluster_id) : [properties.item];
    const [primaryItem] = items;
    if (!primaryItem) return [];

    const isCluster = hasLeaves && kind === 'site';
    const position = isCluster ? geometry.coordinates : primaryItem.geometry.coordinates;
    const point = projectPosition(position as Position);
    const expansionZoom = isCluster
      ? getZoomForLevel(tree.getClusterExpansionZoom(properties.cluster_id))
      : undefined;
    return [{ kind, point, primaryItem, items, isCluster, expansionZoom }];
  });
}
