import { divIcon, type LeafletEvent } from 'leaflet';
import { useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker, useMap } from 'react-leaflet';

import type { MarkerProps } from '@/device/mapPrimitives.types';

import { convertToLeaflet } from './camera';

const ANDROID_DEFAULT_ANCHOR = { x: 0.5, y: 1 };
// Leaflet adds a marker's y position in pixels to its z-index offset.
const Z_INDEX_STEP = 10_000;
const EMPTY_ICON = divIcon({ className: '', iconSize: [0, 0] });

export function LeafletMarker({
  accessibilityLabel,
  anchor = ANDROID_DEFAULT_ANCHOR,
  children,
  coordinate: { latitude, longitude },
  onPress,
  opacity = 1,
  stopPropagation = false,
  testID,
  zIndex = 0,
}: MarkerProps) {
  const [iconElement, setIconElement] = useState<HTMLElement>();
  // Leaflet repeats only tiles, so the marker moves to the copy of the world that is in view.
  const worldOffset = 360 * Math.round((useMap().getCenter().lng - longitude) / 360);
  const position = useMemo(
    () => convertToLeaflet({ latitude, longitude: longitude + worldOffset }),
    [latitude, longitude, worldOffset],
  );

  const content = (
    <div
      className="map-marker"
      role={accessibilityLabel ? 'button' : undefined}
      aria-label={accessibilityLabel}
      data-testid={testID}
      style={{ translate: `${-anchor.x * 100}% ${-anchor.y * 100}%` }}
    >
      {children}
    </div>
  );

  return (
    <Marker
      position={position}
      icon={EMPTY_ICON}
      keyboard={false}
      opacity={opacity}
      zIndexOffset={zIndex * Z_INDEX_STEP}
      bubblingMouseEvents={!stopPropagation}
      eventHandlers={{
        add: (event: LeafletEvent) => setIconElement(event.target.getElement()),
        click: () => onPress?.(),
      }}
    >
      {iconElement && createPortal(content, iconElement)}
    </Marker>
  );
}
