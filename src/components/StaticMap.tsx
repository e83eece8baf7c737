import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LatLng } from '@/device/mapPrimitives.types';
import { applyOpacity, useColors } from '@/theme';
import { computeViewport, getVisiblePaths, type MapFraming } from '@/utils/countryOutlines';
import { projectToOutline, type Point, type Rectangle } from '@/utils/outlineProjection';

const BORDER_WIDTH = 0.6;
const HIGHLIGHT_BORDER_WIDTH = 1;
const HIGHLIGHT_OPACITY = 0.24;
const MARKER_RADIUS = 6;
const MARKER_HALO_RADIUS = 13;

interface StaticMapProps extends MapFraming {
  height: number;
  /** Draws a dot of this colour in the middle of the map. */
  markerColor?: string;
  /** Draws views or an `Svg` over the map. `project` returns points from its top left corner. */
  children?: (project: (coordinate: LatLng) => Point) => ReactNode;
}

interface OutlinesProps extends Rectangle, Pick<StaticMapProps, 'countryCode' | 'markerColor'> {
  unitsPerPoint: number;
}

const Outlines = memo(function Outlines({
  countryCode,
  markerColor,
  unitsPerPoint,
  ...viewport
}: OutlinesProps) {
  const colors = useColors();
  const { x, y, width, height } = viewport;
  const paths = getVisiblePaths(viewport);
  const highlightedPath = countryCode ? paths.get(countryCode) : undefined;
  const marker = { cx: x + width / 2, cy: y + height / 2, fill: markerColor };

  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`} aria-hidden>
      <Path
        testID="static-map-land"
        d={[...paths.values()].join('')}
        fill={colors.mapLand}
        stroke={colors.mapBorder}
        strokeWidth={BORDER_WIDTH * unitsPerPoint}
        strokeLinejoin="round"
      />
      {highlightedPath && (
        <Path
          testID="static-map-highlight"
          d={highlightedPath}
          fill={applyOpacity(colors.highlight, HIGHLIGHT_OPACITY)}
          stroke={colors.link}
          strokeWidth={HIGHLIGHT_BORDER_WIDTH * unitsPerPoint}
          strokeLinejoin="round"
        />
      )}
      {markerColor && (
        <>
          <Circle {...marker} r={MARKER_HALO_RADIUS * unitsPerPoint} opacity={HIGHLIGHT_OPACITY} />
          <Circle {...marker} r={MARKER_RADIUS * unitsPerPoint} testID="static-map-marker" />
        </>
      )}
    </Svg>
  );
});

/** A small map without gestures or tiles, as wide as its parent. */
export function StaticMap({ height, markerColor, children, ...framing }: StaticMapProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const viewport = computeViewport(framing, width / height);
  const unitsPerPoint = viewport.width / width;

  function projectCoordinate(coordinate: LatLng): Point {
    const { x, y } = projectToOutline(coordinate);
    return { x: (x - viewport.x) / unitsPerPoint, y: (y - viewport.y) / unitsPerPoint };
  }

  return (
    <View
      testID="static-map"
      style={[styles.container, { height, backgroundColor: colors.mapWater }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Outlines
            {...viewport}
            countryCode={framing.countryCode}
            markerColor={markerColor}
            unitsPerPoint={unitsPerPoint}
          />
          {children && <View style={StyleSheet.absoluteFill}>{children(projectCoordinate)}</View>}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', overflow: 'hidden' },
});
