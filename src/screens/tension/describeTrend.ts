import { t } from 'i18next';

import type { IconName } from '@/components/Icon';
import type { ColorName } from '@/theme';

interface TrendDescription {
  color: ColorName;
  icon?: IconName;
  /** Stands beside `icon`, which shows the direction. */
  shortText: string;
  fullText: string;
}

export function describeTrend(trend: number | null): TrendDescription {
  if (!trend) {
    const text = t(trend === null ? 'tension.trend.unknown' : 'tension.trend.flat');
    return { color: 'low', shortText: text, fullText: text };
  }

  const amount = Math.abs(trend);
  const isRising = trend > 0;
  return {
    color: isRising ? 'critical' : 'success',
    icon: isRising ? 'caret-up' : 'caret-down',
    shortText: t('tension.trend.change', { amount }),
    fullText: t(isRising ? 'tension.trend.up' : 'tension.trend.down', { amount }),
  };
}
