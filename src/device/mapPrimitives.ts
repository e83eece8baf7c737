import MapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

import type { MapPrimitives } from './mapPrimitives.types';

export const deviceMapPrimitives: MapPrimitives = { MapView, UrlTile, Marker, Polygon, Polyline };
