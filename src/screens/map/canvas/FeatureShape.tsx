import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { useDependencies } from '@/dependencies';
import type { LatLng } from '@/device/mapPrimitives.types';
import { applyOpacity } from '@/theme';
import { useLayerColors } from '@/theme/layerColors';
import type { Position } from '@/utils/mercator';

import type { ShapeFeature } from '../mapItems';

const SHAPE_STYLES = {
  dimmed: { width: 1, lineOpacity: 0.2, outlineOpacity: 0.4, fillOpacity: 0.1 },
  overview: { width: 1, lineOpacity: 0.45, outlineOpacity: 0.75, fillOpacity: 0.18 },
  detail: { width: 1.5, lineOpacity: 0.75, outlineOpacity: 0.8, fillOpacity: 0.15 },
  halo: { width: 9, lineOpacity: 0.2, outlineOpacity: 0.18, fillOpacity: 0 },
  selected: { width: 2.5, lineOpacity: 1, outlineOpacity: 1, fillOpacity: 0.22 },
};
const INTENSITY_OPACITIES = { high: 1, medium: 0.6, low: 0.45 };
// Android reads a dash pattern in pixels instead of points.
const DASH_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;
const INACTIVE_DASH_PATTERN = [6 * DASH_SCALE, 4 * DASH_SCALE];

type ShapeVariant = keyof typeof SHAPE_STYLES;

function convertPath(path: Position[]): LatLng[] {
  return path.map(([longitude, latitude]) => ({ latitude, longitude }));
}

interface FeatureShapeProps {
  feature: ShapeFeature;
  variant: ShapeVariant;
}

export const FeatureShape = memo(function FeatureShape({ feature, variant }: FeatureShapeProps) {
  const { Polygon, Polyline } = useDependencies().mapPrimitives;
  const color = useLayerColors()[feature.layer];
  const { width, lineOpacity, outlineOpacity, fillOpacity } = SHAPE_STYLES[variant];
  // Android restores a shape's first options when the map is reattached, so a change remounts it.
  const keyPrefix = `${feature.updatedAt}:${variant}`;
  const commonProps = { testID: feature.id, strokeWidth: width, tappable: false };

  if (feature.layer === 'conflict') {
    const opacity = variant === 'selected' ? 1 : INTENSITY_OPACITIES[feature.intensity];
    return feature.geometry.coordinates.map(([outerRing = [], ...holes], index) => (
      <Polygon
        key={`${keyPrefix}:${index}`}
        {...commonProps}
        coordinates={convertPath(outerRing)}
        holes={holes.map(convertPath)}
        strokeColor={applyOpacity(color, opacity * outlineOpacity)}
        fillColor={applyOpacity(color, opacity * fillOpacity)}
      />
    ));
  }

  const isDashed =
    feature.layer === 'pipeline' && feature.status !== 'operating' && variant !== 'halo';
  return feature.geometry.coordinates.map((line, index) => (
    <Polyline
      key={`${keyPrefix}:${index}`}
      {...commonProps}
      coordinates={convertPath(line)}
      strokeColor={applyOpacity(color, lineOpacity)}
      // Android draws dashes with round caps as dots.
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? INACTIVE_DASH_PATTERN : undefined}
    />
  ));
});
