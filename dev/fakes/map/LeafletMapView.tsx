import { latLngBounds, type LeafletMouseEvent } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { MapContainer, useMap, useMapEvents } from 'react-leaflet';
import { View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';

import type { MapViewProps } from '@/device/mapPrimitives.types';

import { convertFromLeaflet, convertToLeaflet, fitRegion, getVisibleRegion } from './camera';

// Neither native map zooms out further on a portrait phone.
const NATIVE_MIN_ZOOM = 2;
const DEFAULT_ANIMATION_MS = 500;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
// Markers and shapes repeat only once across the antimeridian, so panning has to stop.
const PAN_BOUNDS = latLngBounds([-85, -330], [85, 330]);

function MapController({
  ref,
  layout,
  initialRegion,
  mapPadding = NO_PADDING,
  onMapReady,
  onPress,
  onRegionChangeComplete,
}: MapViewProps & { layout: LayoutRectangle }) {
  const map = useMap();

  function handleClick({ latlng, originalEvent: { target } }: LeafletMouseEvent) {
    const isMarkerPress = target instanceof Element && target.matches('.map-marker');
    const action = isMarkerPress ? 'marker-press' : undefined;
    onPress?.({ nativeEvent: { coordinate: convertFromLeaflet(latlng), action } });
  }

  useMapEvents({
    click: handleClick,
    moveend: () => onRegionChangeComplete?.(getVisibleRegion(map, mapPadding)),
  });

  useImperativeHandle(ref, () => ({
    animateToRegion: (region, durationMs = DEFAULT_ANIMATION_MS) =>
      fitRegion(map, region, mapPadding, durationMs),
  }));

  const initializeCamera = useEffectEvent(() => {
    fitRegion(map, initialRegion, mapPadding, 0);
    onMapReady?.();
  });
  useEffect(() => initializeCamera(), []);

  useEffect(() => {
    map.invalidateSize();
  }, [map, layout.width, layout.height]);

  return null;
}

export function LeafletMapView({ children, ...props }: MapViewProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden tab measures 0 x 0, for which Leaflet cannot compute a zoom.
    if (nativeEvent.layout.height > 0) setLayout(nativeEvent.layout);
  }

  return (
    <View
      role="region"
      accessibilityLabel={props.accessibilityLabel}
      style={[{ backgroundColor: props.loadingBackgroundColor }, props.style]}
      testID={props.testID}
      onLayout={handleLayout}
    >
      {layout && (
        <MapContainer
          className="map-view"
          center={convertToLeaflet(props.initialRegion)}
          zoom={NATIVE_MIN_ZOOM}
          minZoom={Math.max(NATIVE_MIN_ZOOM, props.minZoomLevel ?? 0)}
          maxZoom={props.maxZoomLevel}
          maxBounds={PAN_BOUNDS}
          maxBoundsViscosity={1}
          zoomSnap={0}
          trackResize={false}
          attributionControl={false}
          zoomControl={false}
          boxZoom={false}
        >
          <MapController {...props} layout={layout} />
          {children}
        </MapContainer>
      )}
    </View>
  );
}
