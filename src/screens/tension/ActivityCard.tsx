import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivityPoint } from '@/api/tension';
import { Badge } from '@/components/badges/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { ActivityChart } from './charts/ActivityChart';

export function ActivityCard({ points }: { points: ActivityPoint[] }) {
  const { t } = useTranslation();
  const anomalyCount = points.filter((point) => point.anomaly).length;
  const badgeLabel = points.every((point) => point.threshold === null)
    ? t('tension.activity.calibrating')
    : t('tension.activity.anomalyCount', { count: anomalyCount });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold">
          {t('tension.activity.title')}
        </Text>
        <Badge label={badgeLabel} color={anomalyCount > 0 ? 'critical' : 'low'} />
      </View>
      <Text variant="caption" color="textTertiary">
        {t('tension.activity.note')}
      </Text>
      <ActivityChart points={points} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
