import type { Region } from '@/api/types';
import { computeBounds, type Position, projectPosition } from '@/utils/mercator';

import { projectGeometry } from './projectGeometry';
import { type CameraTarget, MAX_ZOOM } from './viewport';
import { isPointItem, type MapItem } from '../mapItems';

/** Shows a point with enough of its surroundings to recognise the country. */
const POINT_ZOOM = 5;

// prettier-ignore
const REGION_CORNERS: Record<Region, [southWest: Position, northEast: Position]> = {
  middle_east: [[28, 12], [61, 41]],
  europe: [[-6, 36], [43, 64]],
  asia: [[66, -8], [142, 48]],
  americas: [[-120, -35], [-42, 48]],
  africa: [[-15, -33], [50, 35]],
};

export function createRegionTarget(region: Region): CameraTarget {
  const bounds = computeBounds(REGION_CORNERS[region].map(projectPosition));
  return { type: 'fit', bounds, maxZoom: MAX_ZOOM };
}

export function createItemTarget(item: MapItem): CameraTarget {
  const { bounds } = projectGeometry(item.geometry);
  return { type: 'fit', bounds, maxZoom: isPointItem(item) ? POINT_ZOOM : MAX_ZOOM };
}
