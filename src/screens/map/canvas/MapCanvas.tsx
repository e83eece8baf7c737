import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useDependencies } from '@/dependencies';
import type { MapPressEvent, MapViewProps } from '@/device/mapPrimitives.types';
import { useColors, useThemeName } from '@/theme';
import { computeBounds, projectPosition, type WorldPoint } from '@/utils/mercator';
import { MAX_TILE_ZOOM, TILE_SIZE_PIXELS } from '@/utils/tilePack';

import { FeatureShape } from './FeatureShape';
import { SceneMarkers } from './SceneMarkers';
import { type CameraRequest, useCamera } from './useCamera';
import { resolveTap } from '../geometry/hitTest';
import { buildSceneIndex, computeScene } from '../geometry/scene';
import { type Insets, MAX_ZOOM, MIN_ZOOM, type Size } from '../geometry/viewport';
import { type Feature, isPointItem, type MapItem, type StoryPin } from '../mapItems';

const MIN_DETAIL_ZOOM = 4.5;

// Apple Maps has no empty map type, and limits the zoom by the camera's distance in metres.
const PLATFORM_PROPS = Platform.select<Partial<MapViewProps>>({
  ios: {
    mapType: 'standard',
    cameraZoomRange: {
      minCenterCoordinateDistance: 500_000,
      maxCenterCoordinateDistance: 60_000_000,
    },
  },
  default: { mapType: 'none', minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM },
});

interface MapCanvasProps {
  urlTemplate: string;
  size: Size;
  insets: Insets;
  items: MapItem[];
  selectedFeature: Feature | undefined;
  activeStory: StoryPin | undefined;
  cameraRequest: CameraRequest | undefined;
  /** `items` is empty for a tap that hits nothing. */
  onTap: (items: MapItem[], point: WorldPoint) => void;
}

export function MapCanvas({
  urlTemplate,
  size,
  insets,
  items,
  selectedFeature,
  activeStory,
  cameraRequest,
  onTap,
}: MapCanvasProps) {
  const { t } = useTranslation();
  const { MapView, UrlTile } = useDependencies().mapPrimitives;
  const colors = useColors();
  const themeName = useThemeName();
  const { viewport, moveCamera, mapViewProps } = useCamera(size, insets, cameraRequest);
  const sceneIndex = useMemo(() => buildSceneIndex(items), [items]);
  const scene = useMemo(() => computeScene(sceneIndex, viewport), [sceneIndex, viewport]);

  const highlightedItem = selectedFeature ?? activeStory;
  const zoomVariant = viewport.zoom < MIN_DETAIL_ZOOM ? 'overview' : 'detail';

  function handleTap(point: WorldPoint): void {
    const result = resolveTap(scene, point, viewport.zoom);
    if (result.type === 'items') return onTap(result.items, point);

    onTap([], point);
    const maxZoom = Math.min(MAX_ZOOM, Math.max(result.expansionZoom, viewport.zoom + 1));
    moveCamera({ target: { type: 'fit', bounds: computeBounds([result.point]), maxZoom } });
  }

  function handleMapPress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action === 'marker-press') return;
    handleTap(projectPosition([coordinate.longitude, coordinate.latitude]));
  }

  return (
    <MapView
      // Tile props apply only at the first mount, and iOS stacks overlays in mount order.
      key={urlTemplate}
      testID="map-view"
      accessibilityLabel={t('map.label')}
      style={StyleSheet.absoluteFill}
      loadingBackgroundColor={colors.mapWater}
      userInterfaceStyle={themeName}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      onPress={handleMapPress}
      {...PLATFORM_PROPS}
      {...mapViewProps}
    >
      <UrlTile
        urlTemplate={urlTemplate}
        tileSize={TILE_SIZE_PIXELS}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {scene.shapes.map(({ feature }) => (
        <FeatureShape
          key={feature.id}
          feature={feature}
          variant={selectedFeature ? 'dimmed' : zoomVariant}
        />
      ))}
      {selectedFeature &&
        !isPointItem(selectedFeature) &&
        (['halo', 'selected'] as const).map((variant) => (
          <FeatureShape
            key={`${selectedFeature.id}:${variant}`}
            feature={selectedFeature}
            variant={variant}
          />
        ))}
      <SceneMarkers
        markers={scene.markers}
        highlightedItem={
          highlightedItem && isPointItem(highlightedItem) ? highlightedItem : undefined
        }
        isDimmed={selectedFeature !== undefined}
        onPress={handleTap}
      />
    </MapView>
  );
}
