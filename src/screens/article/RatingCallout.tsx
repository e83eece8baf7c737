import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@/api/types';
import { Callout } from '@/components/feedback/Callout';
import { Text } from '@/components/Text';

export function RatingCallout({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  if (item.keywords.length === 0) return <Callout>{t('article.ratedLow')}</Callout>;

  const wordCount = item.keywords.join(' ').split(' ').length;
  return (
    <Callout>
      {t('article.ratedFor', { threat: t(`common.threats.${item.threat}`), count: wordCount })}{' '}
      <Text variant="label" weight="semibold">
        {item.keywords.map((keyword) => `“${keyword}”`).join(', ')}
      </Text>
    </Callout>
  );
}
