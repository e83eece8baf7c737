import type { ActivityPoint, AlertTier, TensionOverview, TensionPair } from '@/api/tension';

const UPDATED_AT = '2027-01-09T11:58:00Z';

/** The date at `index` in a series of `count` days that ends on 9 January 2027. */
function getDate(index: number, count: number): string {
  return new Date(Date.UTC(2027, 0, 10 - count + index)).toISOString().slice(0, 10);
}

function buildHistory(scores: (number | null)[]): TensionPair['history'] {
  return scores.map((score, index) => ({ date: getDate(index, scores.length), score }));
}

export function buildActivity(
  values: (number | null)[],
  threshold: number | null,
): ActivityPoint[] {
  return values.map((value, index) => ({
    date: getDate(index, values.length),
    value,
    threshold,
    anomaly: value !== null && threshold !== null && value > threshold,
  }));
}

export function buildPair(overrides: Partial<TensionPair> = {}): TensionPair {
  return {
    pairId: 'IR-IL',
    name: 'Iran – Israel',
    countryA: 'IR',
    countryB: 'IL',
    score: 82,
    level: 4,
    trend: 19,
    counts: { critical: 4, high: 6, medium: 6 },
    rawScore: 82,
    medianScore: 36,
    history: buildHistory([63, 70, 82]),
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildTier(overrides: Partial<AlertTier> = {}): AlertTier {
  return {
    level: 4,
    label: 'Severe',
    previousLevel: 3,
    changedAt: '2027-01-09T07:00:00Z',
    reason: { rule: 'top_pair', pairLevel: 4, scoreThreshold: 80, criticalStoryCount: 2 },
    ...overrides,
  };
}

export function buildOverview(overrides: Partial<TensionOverview> = {}): TensionOverview {
  return {
    tier: buildTier(),
    activity: buildActivity([20, 70, 30], 56.4),
    pairs: [buildPair()],
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}
