import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, useColors } from '@/theme';
import { storyColors, useLayerColors } from '@/theme/layerColors';

import { MapIcon } from '../MapIcon';
import type { PointItem, StoryPin } from '../mapItems';

const SITE_DIAMETER = 22;
const HIGHLIGHTED_SITE_DIAMETER = 30;
const HALO_WIDTH = 8;

/** 5 points at magnitude 2.5, 15 at magnitude 5 and 33 at magnitude 7. */
function getQuakeDiameter(magnitude: number): number {
  return Math.round(4 + 0.085 * magnitude ** 3);
}

interface CircleProps extends PropsWithChildren {
  diameter: number;
  fillColor: string;
  strokeColor?: string;
}

function Circle({ diameter, fillColor, strokeColor, children }: CircleProps) {
  const fillStyle = { width: diameter, height: diameter, backgroundColor: fillColor };
  const strokeStyle = strokeColor !== undefined && { borderWidth: 1.25, borderColor: strokeColor };
  return <View style={[styles.circle, fillStyle, strokeStyle]}>{children}</View>;
}

function StorySymbol({ pin, isHighlighted }: { pin: StoryPin; isHighlighted: boolean }) {
  const colors = useColors();
  const color = storyColors[pin.newsItem.threat];
  const size = isHighlighted ? 15 : 11;
  // A hollow diamond marks a country, not the site of the event.
  const colorStyle =
    pin.location.precision === 'country'
      ? { backgroundColor: colors.surface, borderColor: color, borderWidth: 2.5 }
      : { backgroundColor: color, borderColor: colors.onButton, borderWidth: 1.5 };

  return (
    <Circle
      diameter={isHighlighted ? 36 : 26}
      fillColor={applyOpacity(color, 0.28)}
      strokeColor={isHighlighted ? color : undefined}
    >
      <View style={[styles.diamond, { width: size, height: size }, colorStyle]} />
    </Circle>
  );
}

interface PointSymbolProps {
  item: PointItem;
  isHighlighted?: boolean;
}

export const PointSymbol = memo(function PointSymbol({
  item,
  isHighlighted = false,
}: PointSymbolProps) {
  const colors = useColors();
  const layerColors = useLayerColors();
  if (item.layer === 'story') return <StorySymbol pin={item} isHighlighted={isHighlighted} />;

  const color = layerColors[item.layer];
  if (isHighlighted) {
    return (
      <Circle
        diameter={HIGHLIGHTED_SITE_DIAMETER + 2 * HALO_WIDTH}
        fillColor={applyOpacity(color, 0.3)}
      >
        <Circle diameter={HIGHLIGHTED_SITE_DIAMETER} fillColor={color} strokeColor={colors.surface}>
          <MapIcon name={item.layer} size={18} color={colors.surface} />
        </Circle>
      </Circle>
    );
  }
  if (item.layer === 'quake') {
    const fillColor = applyOpacity(color, 0.28);
    return (
      <Circle
        diameter={getQuakeDiameter(item.magnitude)}
        fillColor={fillColor}
        strokeColor={color}
      />
    );
  }
  return (
    <Circle diameter={SITE_DIAMETER} fillColor={colors.surface} strokeColor={color}>
      <MapIcon name={item.layer} size={13} color={color} />
    </Circle>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  diamond: { borderRadius: 2, transform: [{ rotate: '45deg' }] },
});
