import { useTranslation } from 'react-i18next';

import type { TensionPair } from '@/api/tension';
import { IconButton } from '@/components/buttons/IconButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { useNow } from '@/hooks/useNow';
import { useShareText } from '@/hooks/useShareText';
import { formatTimeAgo, formatUtcDateTime } from '@/utils/time';

import { describeTrend } from '../describeTrend';

export function PairHeader({ pair }: { pair: TensionPair }) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const timeAgo = formatTimeAgo(pair.updatedAt, useNow());
  const summary = t('tension.pair.shareText', {
    name: pair.name,
    score: pair.score,
    trend: describeTrend(pair.trend).fullText,
    dateTime: formatUtcDateTime(pair.updatedAt),
  });

  return (
    <StackHeader title={pair.name} subtitle={t('tension.updated', { timeAgo })}>
      <IconButton
        icon="share-outline"
        accessibilityLabel={t('common.share')}
        onPress={() => shareText(summary)}
      />
    </StackHeader>
  );
}
