import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { SkeletonBlock } from '@/components/feedback/Skeleton';
import { RowGroup } from '@/components/rows/RowGroup';
import { type ColorName, radii, spacing, useColors } from '@/theme';

import { TIER_COLORS, TIER_LEVELS } from './tierLevels';

const BAR_HEIGHTS = [36, 28, 40, 24, 34, 42, 30, 38, 72, 32, 26, 40, 34, 72, 38];
const ANOMALY_BAR_HEIGHT = 72;
const ROW_COLORS: ColorName[] = ['critical', 'high', 'medium', 'medium', 'low', 'low', 'low'];

/** The dashboard's outline in fixed shapes. It holds no data. */
export function DashboardPlaceholder({ isColored }: { isColored?: boolean }) {
  const colors = useColors();

  function getFill(color: ColorName): ViewStyle {
    return { backgroundColor: colors[isColored ? color : 'border'], borderRadius: radii.badge };
  }

  const textLines = (
    <View style={styles.lines}>
      <View style={[styles.titleLine, getFill('textTertiary')]} />
      <SkeletonBlock width="40%" height={10} />
    </View>
  );

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={[styles.tierNumber, getFill('high')]} />
          {textLines}
        </View>
        <View style={styles.bars}>
          {TIER_LEVELS.map((level) => (
            <View key={level} style={[styles.bar, getFill(TIER_COLORS[level])]} />
          ))}
        </View>
        <SkeletonBlock width="75%" />
      </Card>
      <Card style={styles.card}>
        <SkeletonBlock width="45%" />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => {
            const fill = getFill(height === ANOMALY_BAR_HEIGHT ? 'critical' : 'link');
            return <View key={index} style={[styles.bar, { height }, fill]} />;
          })}
        </View>
        <SkeletonBlock height={10} />
      </Card>
      <RowGroup>
        {ROW_COLORS.map((color, index) => (
          <View key={index} style={[styles.row, styles.pairRow]}>
            <View style={[styles.pairMark, getFill('link')]} />
            {textLines}
            <View style={[styles.pairMark, getFill(color)]} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tierNumber: { width: 40, height: 56 },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '60%', height: 12 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bar: { flex: 1, height: spacing.sm },
  pairRow: { paddingVertical: spacing.lg },
  pairMark: { width: 36, height: 18 },
});
