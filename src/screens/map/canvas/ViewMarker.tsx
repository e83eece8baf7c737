import { type PropsWithChildren, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useDependencies } from '@/dependencies';
import type { MarkerProps } from '@/device/mapPrimitives.types';
import { unprojectPoint, type WorldPoint } from '@/utils/mercator';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Android redraws a marker's bitmap while it tracks changes, so tracking ends after the mount. */
const TRACKING_DURATION_MS = 500;

interface ViewMarkerProps
  extends
    PropsWithChildren,
    Pick<MarkerProps, 'accessibilityLabel' | 'onPress' | 'opacity' | 'zIndex'> {
  point: WorldPoint;
}

/**
 * Draws fixed-size `children` at `point`; iOS does not load a marker's `image`.
 * Change the `key` when the appearance of `children` changes.
 */
export function ViewMarker({ point, children, ...props }: ViewMarkerProps) {
  const { Marker } = useDependencies().mapPrimitives;
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      testID="map-marker"
      coordinate={unprojectPoint(point)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracking}
      stopPropagation
      {...props}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
