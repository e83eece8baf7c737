import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text as SvgText, type TextProps as SvgTextProps } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { createStyleHook, fontFamilies, radii, spacing, typography, useColors } from '@/theme';

import { type ChartPoint, describePoint, formatChartDay } from './describeChart';

/** A label inside the SVG. */
export function PlotLabel(props: SvgTextProps) {
  const colors = useColors();
  return (
    <SvgText
      fill={colors.textTertiary}
      fontFamily={fontFamilies.regular}
      fontSize={typography.badge.fontSize}
      {...props}
    />
  );
}

export function DayAxis({ points, marginRight }: { points: ChartPoint[]; marginRight: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const labelIndexes = [0, Math.floor(points.length / 2), points.length - 1];
  const labelledPoints = points.filter((_, index) => labelIndexes.includes(index));
  const gapCount = points.filter((point) => point.value === null).length;

  return (
    <>
      <View style={[styles.axis, { marginRight }]}>
        {labelledPoints.map(({ date }) => (
          <Text key={date} variant="badge" weight="regular" color="textTertiary">
            {formatChartDay(date, now)}
          </Text>
        ))}
      </View>
      {gapCount > 0 && (
        <View style={styles.legend}>
          <View style={styles.gapSwatch} />
          <Text variant="badge" weight="regular" color="textTertiary">
            {t('tension.chart.gaps', { count: gapCount })}
          </Text>
        </View>
      )}
    </>
  );
}

/** The spacers share the free width in proportion to `index`, so the tooltip never overflows. */
export function ChartTooltip({ points, index }: { points: ChartPoint[]; index: number }) {
  const styles = useStyles();
  const now = useNow();
  const point = points[index];

  return (
    <View style={styles.tooltipTrack}>
      <View style={{ flexGrow: index }} />
      <View style={styles.tooltip}>
        <Text variant="badge" color="surface" isTabular>
          {point && describePoint(point, now)}
        </Text>
      </View>
      <View style={{ flexGrow: points.length - 1 - index }} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  gapSwatch: {
    width: spacing.md,
    height: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  tooltipTrack: { position: 'absolute', top: spacing.xs, left: 0, right: 0, flexDirection: 'row' },
  tooltip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.textPrimary,
  },
}));
