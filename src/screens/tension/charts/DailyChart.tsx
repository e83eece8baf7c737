import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';

import { spacing, useColors } from '@/theme';
import { joinSentences } from '@/utils/text';

import { buildGapPath, createColumnScale, createLinearScale, type Scales } from './chartGeometry';
import { ChartTooltip, DayAxis } from './ChartLabels';
import { type ChartPoint, summarizeChart } from './describeChart';
import { useScrubGesture } from './useScrubGesture';

// Room for the tooltip above the highest value, and for a marker on the baseline.
const TOP_INSET = spacing.xxxl;
const BOTTOM_INSET = 6;

export interface Plot extends Scales {
  width: number;
  selectedIndex: number | null;
}

interface DailyChartProps {
  title: string;
  points: ChartPoint[];
  maxValue: number;
  height: number;
  /** The width to the right of the plot that is kept for value labels. */
  axisWidth?: number;
  renderPlot: (plot: Plot) => ReactNode;
}

/** The frame of a chart with one column a day: scales, gaps, day labels, scrubbing and summary. */
export function DailyChart(props: DailyChartProps) {
  const { title, points, maxValue, height, axisWidth = 0, renderPlot } = props;
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { gesture, selectedIndex } = useScrubGesture(points.length, width);
  const baseline = height - BOTTOM_INSET;
  const getX = createColumnScale(points.length, width);
  const getY = createLinearScale([0, maxValue], [baseline, TOP_INSET]);
  const series = points.map((point) => point.value);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={joinSentences(title, summarizeChart(points))}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width - axisWidth)}
      >
        <Svg width="100%" height={height}>
          <Path d={buildGapPath(series, maxValue, { getX, getY })} fill={colors.surfaceRaised} />
          {selectedIndex !== null && (
            <Line
              x1={getX(selectedIndex)}
              x2={getX(selectedIndex)}
              y1={TOP_INSET / 2}
              y2={baseline}
              stroke={colors.textTertiary}
            />
          )}
          {width > 0 && renderPlot({ getX, getY, width, selectedIndex })}
        </Svg>
        <DayAxis points={points} marginRight={axisWidth} />
        {selectedIndex !== null && <ChartTooltip points={points} index={selectedIndex} />}
      </View>
    </GestureDetector>
  );
}
