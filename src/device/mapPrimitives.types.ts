import type { JSXElementConstructor, Ref } from 'react';
import type {
  LatLng,
  MapMarkerProps,
  MapPolygonProps,
  MapPolylineProps,
  MapUrlTileProps,
  MapViewProps as NativeMapViewProps,
  Region,
} from 'react-native-maps';

export type { EdgePadding, LatLng, Region } from 'react-native-maps';

export interface MapViewHandle {
  animateToRegion(region: Region, durationMs?: number): void;
}

/** A press on a marker or a shape also reaches the map. iOS sets no `action` for a shape. */
export interface MapPressEvent {
  nativeEvent: { coordinate: LatLng; action?: string };
}

export interface MapViewProps extends Pick<
  NativeMapViewProps,
  | 'accessibilityLabel'
  | 'cameraZoomRange'
  | 'children'
  | 'loadingBackgroundColor'
  | 'mapPadding'
  | 'mapType'
  | 'maxZoomLevel'
  | 'minZoomLevel'
  | 'moveOnMarkerPress'
  | 'pitchEnabled'
  | 'rotateEnabled'
  | 'showsCompass'
  | 'style'
  | 'testID'
  | 'toolbarEnabled'
  | 'userInterfaceStyle'
> {
  ref?: Ref<MapViewHandle>;
  initialRegion: Region;
  onMapReady?: () => void;
  onPress?: (event: MapPressEvent) => void;
  onRegionChangeComplete?: (region: Region) => void;
}

export type UrlTileProps = Pick<
  MapUrlTileProps,
  'maximumNativeZ' | 'shouldReplaceMapContent' | 'tileSize' | 'urlTemplate' | 'zIndex'
>;

export interface MarkerProps extends Pick<
  MapMarkerProps,
  | 'accessibilityLabel'
  | 'anchor'
  | 'children'
  | 'coordinate'
  | 'opacity'
  | 'stopPropagation'
  | 'testID'
  | 'tracksViewChanges'
  | 'zIndex'
> {
  onPress?: () => void;
}

type ShapePropName = 'coordinates' | 'strokeColor' | 'strokeWidth' | 'tappable' | 'testID';

export type PolygonProps = Pick<MapPolygonProps, ShapePropName | 'fillColor' | 'holes'>;

export type PolylineProps = Pick<MapPolylineProps, ShapePropName | 'lineCap' | 'lineDashPattern'>;

/** The subset of react-native-maps that the app uses. Shapes stack in mount order, as on iOS. */
export interface MapPrimitives {
  MapView: JSXElementConstructor<MapViewProps>;
  UrlTile: JSXElementConstructor<UrlTileProps>;
  Marker: JSXElementConstructor<MarkerProps>;
  Polygon: JSXElementConstructor<PolygonProps>;
  Polyline: JSXElementConstructor<PolylineProps>;
}
