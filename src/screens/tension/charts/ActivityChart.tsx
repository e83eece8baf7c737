import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';

import type { ActivityPoint } from '@/api/tension';
import { spacing, useColors } from '@/theme';

import { buildLinePath, omitGaps } from './chartGeometry';
import { PlotLabel } from './ChartLabels';
import { DailyChart, type Plot } from './DailyChart';

const HEIGHT = 100;
const BAR_WIDTH_RATIO = 0.66;
// A value of 0 keeps a stub, which tells it apart from a gap.
const MIN_BAR_HEIGHT = 2;

function ActivityBar({ point, index, plot }: { point: ActivityPoint; index: number; plot: Plot }) {
  const colors = useColors();
  const { getX, getY, selectedIndex } = plot;
  if (point.value === null) return null;

  const width = (getX(1) - getX(0)) * BAR_WIDTH_RATIO;
  const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(point.value));
  const top = getY(0) - height;

  return (
    <G
      fill={point.anomaly ? colors.critical : colors.link}
      fillOpacity={point.anomaly || index === selectedIndex ? 1 : 0.55}
    >
      <Rect x={getX(index) - width / 2} y={top} width={width} height={height} rx={2} />
      {point.anomaly && <Path d={`M${getX(index)},${top - 3}l-4,-6h8Z`} />}
    </G>
  );
}

function ThresholdLine({ path }: { path: string }) {
  const stroke = useColors().textTertiary;
  return <Path d={path} fill="none" stroke={stroke} strokeDasharray="3 3" />;
}

function ThresholdLegend({ threshold }: { threshold: number | null }) {
  const { t } = useTranslation();
  if (threshold === null) {
    return <PlotLabel y={spacing.xl}>{t('tension.activity.noThreshold')}</PlotLabel>;
  }

  // Values are integers, so a value above the rounded-down threshold is above the threshold.
  const value = Math.floor(threshold);
  return (
    <>
      <ThresholdLine path={`M0,${spacing.lg}h15`} />
      <PlotLabel x={spacing.xl} y={spacing.xl}>
        {t('tension.activity.threshold', { value })}
      </PlotLabel>
    </>
  );
}

export function ActivityChart({ points }: { points: ActivityPoint[] }) {
  const { t } = useTranslation();
  const thresholds = points.map((point) => point.threshold);
  const values = points.map((point) => point.value);

  return (
    <DailyChart
      title={t('tension.activity.chartTitle')}
      points={points}
      maxValue={Math.max(1, ...omitGaps([...values, ...thresholds]))}
      height={HEIGHT}
      renderPlot={(plot) => (
        <>
          {plot.selectedIndex === null && <ThresholdLegend threshold={thresholds.at(-1) ?? null} />}
          <ThresholdLine path={buildLinePath(thresholds, plot)} />
          {points.map((point, index) => (
            <ActivityBar key={point.date} point={point} index={index} plot={plot} />
          ))}
        </>
      )}
    />
  );
}
