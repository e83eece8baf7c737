import type { TensionPair, TierLevel } from '@/api/tension';
import type { ColorName } from '@/theme';

export const TIER_LEVELS: readonly TierLevel[] = [1, 2, 3, 4, 5];

export const TIER_COLORS: Record<TierLevel, ColorName> = {
  1: 'success',
  2: 'link',
  3: 'medium',
  4: 'high',
  5: 'critical',
};

const SCORE_COLORS: Partial<Record<TierLevel, ColorName>> = {
  2: 'medium',
  3: 'high',
  4: 'critical',
};

export function getScoreColor({ level }: TensionPair): ColorName {
  return SCORE_COLORS[level] ?? 'low';
}
