import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Layer } from '@/api/features';
import { Text } from '@/components/Text';
import { useColors } from '@/theme';
import { useLayerColors } from '@/theme/layerColors';

import type { PointItem } from '../mapItems';

const RING_WIDTH = 1.75;
const SEGMENT_GAP = 1.5;

interface RingSegment {
  layer: Layer;
  /** The number of items in the preceding segments. */
  offset: number;
  count: number;
}

export function listRingSegments(items: PointItem[]): RingSegment[] {
  const layers = items.flatMap(({ layer }) => (layer === 'story' ? [] : layer)).sort();
  return [...new Set(layers)].map((layer) => {
    const offset = layers.indexOf(layer);
    return { layer, offset, count: layers.lastIndexOf(layer) - offset + 1 };
  });
}

/** A count inside a ring that shows each layer's share of it. */
export function ClusterSymbol({ items }: { items: PointItem[] }) {
  const colors = useColors();
  const layerColors = useLayerColors();
  const segments = listRingSegments(items);
  const onlyLayer = segments.length === 1 ? segments[0]?.layer : undefined;
  const diameter = 22 + 2 * String(items.length).length;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: (diameter - RING_WIDTH) / 2 };
  const circumference = 2 * Math.PI * circle.r;
  const itemLength = circumference / items.length;
  const gap = onlyLayer ? 0 : SEGMENT_GAP;

  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circle} r={diameter / 2} fill={colors.surface} />
        {segments.map(({ layer, offset, count }) => (
          <Circle
            key={layer}
            {...circle}
            fill="none"
            stroke={layerColors[layer]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[Math.max(1, count * itemLength - gap), circumference]}
            strokeDashoffset={-offset * itemLength}
          />
        ))}
      </Svg>
      <Text
        variant="badge"
        allowFontScaling={false}
        style={onlyLayer && { color: layerColors[onlyLayer] }}
      >
        {items.length}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
