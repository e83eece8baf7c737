export const tension = {
  subtitle: 'Scored from news coverage',
  updated: 'Updated {{timeAgo}}',
  settings: 'Settings',
  calibrating:
    'Calibrating. Scores are not yet scaled to each pair’s usual week, which takes 7 days of news.',
  notReady: {
    title: 'No scores yet',
    message: 'They appear as soon as the first news has been read, usually within a minute.',
  },
  locked: {
    subtitle: 'Part of Watchfloor Pro',
    title: 'See where tension is rising',
    message: 'The global alert tier, defence activity anomalies and live scores for country pairs.',
    upgrade: 'Upgrade',
  },
  tier: {
    title: 'Global alert tier',
    summary: 'Global alert tier {{level}} of 5, {{label}}',
    labels: {
      level1: 'Calm',
      level2: 'Guarded',
      level3: 'Elevated',
      level4: 'Severe',
      level5: 'Extreme',
    },
    raised: 'Raised from {{previousLevel}} · {{timeAgo}}',
    lowered: 'Lowered from {{previousLevel}} · {{timeAgo}}',
    firstSet: 'First set {{timeAgo}}',
    reasons: {
      no_pair: 'No pair has reached {{threshold}}, where tier 2 starts.',
      top_pair: '{{pairName}} is at {{score}}. Tier {{pairLevel}} starts at {{threshold}}.',
      severe_pairs: '{{pairCount}} pairs are at {{threshold}} or more: {{pairNames}}.',
      critical_stories:
        '{{storyCount}} Critical stories in 24 hours. The pairs alone give tier {{pairLevel}}, {{pairLabel}}.',
    },
  },
  chart: {
    today: 'Today',
    noData: 'No data',
    range: 'Lowest {{min}}, highest {{max}} on {{date}}',
    latest: 'Latest {{value}}',
    gaps_one: '{{count}} day without data',
    gaps_other: '{{count}} days without data',
  },
  activity: {
    title: 'Defence HQ activity',
    chartTitle: 'Defence HQ activity over 30 days',
    note: 'Measures news coverage of the Pentagon',
    anomalyCount_zero: 'No anomalies',
    anomalyCount_one: '{{count}} anomaly',
    anomalyCount_other: '{{count}} anomalies',
    anomaly: 'Anomaly',
    anomalyDates: 'Unusual on {{dates}}',
    threshold: 'Unusual above {{value}}',
    calibrating: 'Calibrating',
    noThreshold: 'Finding anomalies takes 7 days of news',
  },
  pairs: { title: 'Country pairs', score: 'Score {{score}} of 100' },
  trend: {
    change: '{{amount}} in 7 days',
    up: 'Up {{amount}} in 7 days',
    down: 'Down {{amount}} in 7 days',
    flat: 'No change in 7 days',
    unknown: 'No 7-day trend yet',
  },
  pair: {
    maxScore: '/ 100',
    chartTitle: 'Score over 30 days',
    shareText: '{{name}} tension: {{score}} of 100. {{trend}}. Watchfloor, {{dateTime}}.',
    breakdown: 'Behind the score',
    weightedThreat: '{{threat}} × {{weight}}',
    usualWeek: 'Usual week',
    unscaled: '{{rawScore}} points from items that named both countries in the last 7 days.',
    scaled: '{{rawScore}} points in the last 7 days, scaled so that a usual week reads 40.',
    relatedNews: 'Related news',
    earlierNews: 'Older than 7 days',
    moreNews: 'Show more',
    noNews: 'No item rated Medium or above has named both countries lately.',
    unknown: {
      title: 'This pair is not tracked',
      message: 'The Tension tab lists every pair that Watchfloor scores.',
      action: 'See all pairs',
    },
  },
  method: {
    title: 'How it is scored',
    introduction:
      'Every number here counts news coverage. It shows where reporting is intense, and is not a forecast.',
    pairs:
      'Each item of the last 7 days that names both countries adds points: 10 for Critical, 5 for High and 2 for Medium. The score stops at 100.',
    usualWeek:
      'A usual week is the pair’s median over 90 days. When that is above 40 points, the score is scaled: a usual week reads 40, and double the coverage reads 80.',
    tierRules: {
      level1: 'No pair is at 40',
      level2: 'A pair is at 40 or more',
      level3: 'A pair is at 60 or more',
      level4: 'A pair is at 80 or more',
      level5: 'Two pairs are at 80 or more, or three Critical stories in 24 hours',
    },
    activity:
      'Each item that names the Pentagon, its leadership or its commands adds to its UTC day: 10 for Critical, 5 for High, 2 for Medium and 1 for Low. A day more than two standard deviations above its 30-day mean is an anomaly. A day on which no news was collected is a gap, not a zero.',
  },
} as const;
