import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TensionPair } from '@/api/tension';
import { Card } from '@/components/Card';
import { Callout } from '@/components/feedback/Callout';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { SectionWithMethod } from '../SectionWithMethod';

const THREAT_WEIGHTS = [
  ['critical', 10],
  ['high', 5],
  ['medium', 2],
] as const;
const MAX_UNSCALED_MEDIAN = 40;

function Statistic({ label, value }: { label: string; value: number }) {
  return (
    <View accessible>
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      <Text variant="headline">{value}</Text>
    </View>
  );
}

export function ScoreBreakdown({ pair: { counts, rawScore, medianScore } }: { pair: TensionPair }) {
  const { t } = useTranslation();
  const isCalibrating = medianScore === null;
  const isScaled = !isCalibrating && medianScore > MAX_UNSCALED_MEDIAN;

  return (
    <SectionWithMethod title={t('tension.pair.breakdown')}>
      <Card style={styles.card}>
        <View style={styles.statistics}>
          {THREAT_WEIGHTS.map(([threat, weight]) => (
            <Statistic
              key={threat}
              label={t('tension.pair.weightedThreat', {
                threat: t(`common.threats.${threat}`),
                weight,
              })}
              value={counts[threat]}
            />
          ))}
          {!isCalibrating && <Statistic label={t('tension.pair.usualWeek')} value={medianScore} />}
        </View>
        <Text variant="caption" color="textSecondary">
          {t(isScaled ? 'tension.pair.scaled' : 'tension.pair.unscaled', { rawScore })}
        </Text>
      </Card>
      {isCalibrating && <Callout icon="hourglass-outline">{t('tension.calibrating')}</Callout>}
    </SectionWithMethod>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
