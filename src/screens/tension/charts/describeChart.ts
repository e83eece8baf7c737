import { t } from 'i18next';

import { joinDetails, joinSentences } from '@/utils/text';
import { formatUtcDate, formatUtcDay } from '@/utils/time';

import { omitGaps } from './chartGeometry';

export interface ChartPoint {
  /** A UTC day. */
  date: string;
  value: number | null;
  anomaly?: boolean;
}

/** A cached chart can end before today, so its last day is not always "Today". */
export function formatChartDay(date: string, now: number): string {
  return formatUtcDate(date) === formatUtcDate(now) ? t('tension.chart.today') : formatUtcDay(date);
}

export function describePoint(point: ChartPoint, now: number): string {
  return joinDetails(
    formatChartDay(point.date, now),
    point.value === null ? t('tension.chart.noData') : String(point.value),
    point.anomaly && t('tension.activity.anomaly'),
  );
}

/** The text that a screen reader speaks in place of the chart. */
export function summarizeChart(points: ChartPoint[]): string {
  const values = omitGaps(points.map((point) => point.value));
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const peak = points.findLast((point) => point.value === max);
  const latestValue = values.at(-1);
  if (!peak || latestValue === undefined) return t('tension.chart.noData');

  const gapCount = points.length - values.length;
  const anomalyDays = points.filter((point) => point.anomaly).map(({ date }) => formatUtcDay(date));
  return joinSentences(
    t('tension.chart.latest', { value: latestValue }),
    t('tension.chart.range', { min, max, date: formatUtcDay(peak.date) }),
    anomalyDays.length > 0 && t('tension.activity.anomalyDates', { dates: anomalyDays.join(', ') }),
    gapCount > 0 && t('tension.chart.gaps', { count: gapCount }),
  );
}
