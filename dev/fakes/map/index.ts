import 'leaflet/dist/leaflet.css';
import './leafletOverrides.css';

import type { MapPrimitives } from '@/device/mapPrimitives.types';

import { LeafletMapView } from './LeafletMapView';
import { LeafletMarker } from './LeafletMarker';
import { LeafletPolygon, LeafletPolyline } from './LeafletShapes';
import { LeafletUrlTile } from './LeafletUrlTile';

export { createBrowserTileStore } from './browserTileStore';

export const leafletMapPrimitives: MapPrimitives = {
  MapView: LeafletMapView,
  UrlTile: LeafletUrlTile,
  Marker: LeafletMarker,
  Polygon: LeafletPolygon,
  Polyline: LeafletPolyline,
};
