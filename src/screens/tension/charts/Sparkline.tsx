import Svg, { Path } from 'react-native-svg';

import { type ColorName, useColors } from '@/theme';

import {
  buildLinePath,
  createColumnScale,
  createLinearScale,
  omitGaps,
  type Series,
} from './chartGeometry';

const HEIGHT = 24;
const STROKE_WIDTH = 1.75;
// Without a minimum, a change of 2 points would look as steep as a change of 40.
const MIN_VALUE_RANGE = 20;

interface SparklineProps {
  series: Series;
  color: ColorName;
  width: number;
}

export function Sparkline({ series, color, width }: SparklineProps) {
  const stroke = useColors()[color];
  const values = omitGaps(series);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, MIN_VALUE_RANGE - (max - min)) / 2;
  const path = buildLinePath(series, {
    getX: createColumnScale(series.length, width),
    getY: createLinearScale([min - margin, max + margin], [HEIGHT - STROKE_WIDTH, STROKE_WIDTH]),
  });

  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={path} fill="none" stroke={stroke} strokeWidth={STROKE_WIDTH} strokeLinecap="round" />
    </Svg>
  );
}
