import { latLng, point, type LatLng as LeafletLatLng, type Map as LeafletMap } from 'leaflet';

import type { EdgePadding, LatLng, Region } from '@/device/mapPrimitives.types';

export function convertToLeaflet({ latitude, longitude }: LatLng): LeafletLatLng {
  return latLng(latitude, longitude);
}

export function convertFromLeaflet(position: LeafletLatLng): LatLng {
  return { latitude: position.lat, longitude: position.wrap().lng };
}

/** Returns the region inside `padding`, as the native maps report it. */
export function getVisibleRegion(map: LeafletMap, padding: EdgePadding): Region {
  const topLeft = point(padding.left, padding.top);
  const bottomRight = map.getSize().subtract([padding.right, padding.bottom]);
  const northWest = map.containerPointToLatLng(topLeft);
  const southEast = map.containerPointToLatLng(bottomRight);
  return {
    ...convertFromLeaflet(map.containerPointToLatLng(topLeft.add(bottomRight).divideBy(2))),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

/** Centres `region` inside `padding`, at the highest zoom that shows both of its deltas. */
export function fitRegion(
  map: LeafletMap,
  region: Region,
  padding: EdgePadding,
  durationMs: number,
): void {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const zoom = map.getBoundsZoom(
    [
      [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
      [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
    ],
    false,
    point(padding.left + padding.right, padding.top + padding.bottom),
  );
  const offset = point(padding.right - padding.left, padding.bottom - padding.top).divideBy(2);
  const center = map.unproject(map.project(convertToLeaflet(region), zoom).add(offset), zoom);
  map.flyTo(center, zoom, { animate: durationMs > 0, duration: durationMs / 1000 });
}
