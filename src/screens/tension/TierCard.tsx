import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertTier, TensionPair, TierLevel } from '@/api/tension';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { applyOpacity, radii, spacing, useColors } from '@/theme';
import { joinSentences } from '@/utils/text';

import { describeTierChange, describeTierReason } from './describeTier';
import { TIER_COLORS, TIER_LEVELS } from './tierLevels';

function ScaleSegment({ level, isCurrent }: { level: TierLevel; isCurrent: boolean }) {
  const { t } = useTranslation();
  const backgroundColor = applyOpacity(useColors()[TIER_COLORS[level]], isCurrent ? 1 : 0.28);

  return (
    <View style={styles.segment}>
      <View style={[styles.segmentBar, { backgroundColor }]} />
      <Text
        variant="badge"
        weight={isCurrent ? 'semibold' : 'regular'}
        color={isCurrent ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`tension.tier.labels.level${level}`)}
      </Text>
    </View>
  );
}

export function TierCard({ tier, pairs }: { tier: AlertTier; pairs: TensionPair[] }) {
  const { t } = useTranslation();
  const { level } = tier;
  const color = useColors()[TIER_COLORS[level]];
  const label = t(`tension.tier.labels.level${level}`);
  const change = describeTierChange(tier, useNow());
  const reason = describeTierReason(tier, pairs);

  return (
    <Card
      accessible
      role="group"
      aria-label={joinSentences(t('tension.tier.summary', { level, label }), change, reason)}
      style={styles.card}
    >
      <LinearGradient
        colors={[applyOpacity(color, 0.2), applyOpacity(color, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 0.9 }}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.summary}>
        <Text variant="display" color={TIER_COLORS[level]}>
          {level}
        </Text>
        <View style={styles.summaryText}>
          <Text variant="mono" color="textSecondary" style={styles.title}>
            {t('tension.tier.title')}
          </Text>
          <Text variant="heading">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {change}
          </Text>
        </View>
      </View>
      <View style={styles.scale}>
        {TIER_LEVELS.map((scaleLevel) => (
          <ScaleSegment key={scaleLevel} level={scaleLevel} isCurrent={scaleLevel === level} />
        ))}
      </View>
      <Text variant="label" weight="regular" color="textSecondary">
        {reason}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1 },
  title: { textTransform: 'uppercase' },
  scale: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, gap: spacing.xs },
  segmentBar: { height: 6, borderRadius: radii.pill },
});
