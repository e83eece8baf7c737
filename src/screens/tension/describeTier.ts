import { t } from 'i18next';

import type { AlertTier, TensionPair } from '@/api/tension';
import { formatTimeAgo } from '@/utils/time';

export function describeTierChange(tier: AlertTier, now: number): string {
  const { level, previousLevel, changedAt } = tier;
  const timeAgo = formatTimeAgo(changedAt, now);
  if (previousLevel === null) return t('tension.tier.firstSet', { timeAgo });

  const direction = level > previousLevel ? 'raised' : 'lowered';
  return t(`tension.tier.${direction}`, { previousLevel, timeAgo });
}

/** `pairs` is ordered by score, highest first. */
export function describeTierReason(tier: AlertTier, pairs: TensionPair[]): string {
  const { rule, pairLevel, scoreThreshold, criticalStoryCount } = tier.reason;
  const pairsAtThreshold = pairs.filter((pair) => pair.score >= scoreThreshold);

  return t(`tension.tier.reasons.${rule}`, {
    threshold: scoreThreshold,
    storyCount: criticalStoryCount,
    pairLevel,
    pairLabel: t(`tension.tier.labels.level${pairLevel}`),
    pairName: pairs[0]?.name ?? '',
    score: pairs[0]?.score ?? 0,
    pairCount: pairsAtThreshold.length,
    pairNames: pairsAtThreshold.map((pair) => pair.name).join(', '),
  });
}
