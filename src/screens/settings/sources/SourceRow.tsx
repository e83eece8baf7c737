import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import type { Source } from '@/api/sources';
import { Badge } from '@/components/badges/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/rows/Row';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';
import { formatTimeAgo } from '@/utils/time';

const STATUS_BADGES = {
  healthy: { icon: 'checkmark-circle', color: 'success' },
  pending: { icon: 'time', color: 'low' },
  failing: { icon: 'alert-circle', color: 'high' },
  gone: { icon: 'close-circle', color: 'critical' },
} as const;

export function formatSourceDetails({ ownership, region }: Source): string {
  return joinDetails(
    t(`dataSources.ownership.${ownership}`),
    t(region ? `common.regions.${region}` : 'dataSources.worldwide'),
  );
}

export function SourceRow({ source, now }: { source: Source; now: number }) {
  const { name, status, lastSuccessAt } = source;
  const health = (
    <View style={styles.health}>
      <Badge label={t(`dataSources.statuses.${status}`)} {...STATUS_BADGES[status]} />
      <Text variant="caption" color="textTertiary">
        {lastSuccessAt
          ? t('dataSources.lastRead', { timeAgo: formatTimeAgo(lastSuccessAt, now) })
          : t('dataSources.neverRead')}
      </Text>
    </View>
  );

  return (
    <Card accessible style={styles.card}>
      <Row title={name} subtitle={formatSourceDetails(source)} trailing={health} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  health: { alignItems: 'flex-end', gap: spacing.xs },
});
