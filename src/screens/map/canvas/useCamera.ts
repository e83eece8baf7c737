import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewHandle, MapViewProps, Region } from '@/device/mapPrimitives.types';
import { projectPosition } from '@/utils/mercator';

import {
  type Camera,
  type CameraTarget,
  convertCameraToRegion,
  convertRegionToCamera,
  correctMeanLatitude,
  type Insets,
  resolveCameraTarget,
  type Size,
  type Viewport,
} from '../geometry/viewport';

/** From Ukraine to the Horn of Africa. A phone cannot show the whole world. */
const INITIAL_CAMERA: Camera = { center: projectPosition([42, 24]), zoom: 3.2 };
const ANIMATION_DURATION_MS = 450;

/** Each new object moves the camera once, as soon as the map is ready. */
export interface CameraRequest {
  target: CameraTarget;
  /** The height of an open sheet, which replaces the bottom inset. */
  sheetHeight?: number;
}

interface CameraControl {
  viewport: Viewport;
  moveCamera: (request: CameraRequest) => void;
  mapViewProps: Pick<
    MapViewProps,
    'ref' | 'initialRegion' | 'mapPadding' | 'onMapReady' | 'onRegionChangeComplete'
  >;
}

export function useCamera(
  size: Size,
  insets: Insets,
  request: CameraRequest | undefined,
): CameraControl {
  const mapRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const [isMapReady, setIsMapReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);

  function moveCamera({ target, sheetHeight = insets.bottom }: CameraRequest): void {
    const nextCamera = resolveCameraTarget(target, viewport, { ...insets, bottom: sheetHeight });
    if (!nextCamera) return;
    const region = convertCameraToRegion(nextCamera, size.width, insets.bottom);
    mapRef.current?.animateToRegion(region, durationMs);
  }

  function handleRegionChange(nativeRegion: Region): void {
    const region = Platform.OS === 'android' ? correctMeanLatitude(nativeRegion) : nativeRegion;
    setCamera(convertRegionToCamera(region, size.width, insets.bottom));
  }

  const handleRequest = useEffectEvent(moveCamera);
  useEffect(() => {
    if (isMapReady && request) handleRequest(request);
  }, [isMapReady, request]);

  return {
    viewport,
    moveCamera,
    mapViewProps: {
      ref: mapRef,
      // Follows the camera, so that a remount for another theme keeps the view.
      initialRegion: convertCameraToRegion(camera, size.width, insets.bottom),
      // Keeps the map provider's logo and legal link above the headline card.
      mapPadding: { top: 0, right: 0, bottom: insets.bottom, left: 0 },
      onMapReady: () => setIsMapReady(true),
      onRegionChangeComplete: handleRegionChange,
    },
  };
}
