import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TensionPair } from '@/api/tension';
import { Badge } from '@/components/badges/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { getCountryFlag } from '@/utils/countries';
import { joinSentences } from '@/utils/text';

import { ScoreChart } from '../charts/ScoreChart';
import { describeTrend } from '../describeTrend';
import { getScoreColor } from '../tierLevels';

export function ScoreCard({ pair }: { pair: TensionPair }) {
  const { t } = useTranslation();
  const trend = describeTrend(pair.trend);
  const color = getScoreColor(pair);
  const label = joinSentences(t('tension.pairs.score', { score: pair.score }), trend.fullText);

  return (
    <Card>
      <View accessible role="group" aria-label={label} style={styles.header}>
        <View style={styles.score}>
          <Text variant="display" color={color}>
            {pair.score}
          </Text>
          <Text variant="label" color="textTertiary">
            {t('tension.pair.maxScore')}
          </Text>
        </View>
        <View style={styles.trend}>
          <Text variant="heading" allowFontScaling={false}>
            {getCountryFlag(pair.countryA)} {getCountryFlag(pair.countryB)}
          </Text>
          <Badge label={trend.shortText} icon={trend.icon} color={trend.color} />
        </View>
      </View>
      <ScoreChart history={pair.history} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  trend: { alignItems: 'flex-end', gap: spacing.xs },
});
