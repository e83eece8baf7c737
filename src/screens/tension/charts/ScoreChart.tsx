import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { TensionPair } from '@/api/tension';
import { type ColorName, useColors } from '@/theme';

import { buildAreaPath, buildLinePath, omitGaps } from './chartGeometry';
import { PlotLabel } from './ChartLabels';
import { DailyChart, type Plot } from './DailyChart';

const HEIGHT = 170;
const AXIS_WIDTH = 22;
// The baseline, and the scores at which tiers 2, 3 and 4 start.
const GRID_SCORES = [0, 40, 60, 80] as const;

interface ScoreChartProps {
  history: TensionPair['history'];
  color: ColorName;
}

export function ScoreChart({ history, color }: ScoreChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const gradientId = useId();
  const series = history.map((point) => point.score);
  const maxValue = Math.max(GRID_SCORES[1], ...omitGaps(series));

  function renderPlot(plot: Plot) {
    const { getX, getY, width } = plot;
    const markerIndex = plot.selectedIndex ?? series.length - 1;
    const markerScore = series[markerIndex] ?? null;

    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={0.32} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {GRID_SCORES.filter((score) => score <= maxValue).map((score) => (
          <G key={score}>
            <Line x2={width} y1={getY(score)} y2={getY(score)} stroke={colors.border} />
            <PlotLabel x={width + AXIS_WIDTH} y={getY(score) + 4} textAnchor="end">
              {String(score)}
            </PlotLabel>
          </G>
        ))}
        <Path d={buildAreaPath(series, plot)} fill={`url(#${gradientId})`} />
        <Path
          d={buildLinePath(series, plot)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {markerScore !== null && (
          <Circle
            cx={getX(markerIndex)}
            cy={getY(markerScore)}
            r={5}
            fill={colors[color]}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </>
    );
  }

  return (
    <DailyChart
      title={t('tension.pair.chartTitle')}
      points={history.map(({ date, score }) => ({ date, value: score }))}
      maxValue={maxValue}
      height={HEIGHT}
      axisWidth={AXIS_WIDTH}
      renderPlot={renderPlot}
    />
  );
}
