import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@/api/types';
import { Button } from '@/components/buttons/Button';
import { Callout } from '@/components/feedback/Callout';
import { Section } from '@/components/layout/Section';
import { NewsCard } from '@/components/news/NewsCard';
import { DAY_MS } from '@/utils/time';

const PAGE_SIZE = 10;
const SCORE_WINDOW_MS = 7 * DAY_MS;

function NewsSection({ title, items }: { title: string; items: NewsItem[] }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item) => (
        <NewsCard key={item.id} item={item} />
      ))}
    </Section>
  );
}

export function RelatedNews({ items, scoredAt }: { items: NewsItem[]; scoredAt: string }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleItems = items.slice(0, visibleCount);
  const windowStart = Date.parse(scoredAt) - SCORE_WINDOW_MS;
  const scoredItems = visibleItems.filter((item) => Date.parse(item.publishedAt) >= windowStart);
  const earlierItems = visibleItems.slice(scoredItems.length);

  if (items.length === 0) {
    return <Callout icon="newspaper-outline">{t('tension.pair.noNews')}</Callout>;
  }
  return (
    <>
      <NewsSection title={t('tension.pair.relatedNews')} items={scoredItems} />
      <NewsSection title={t('tension.pair.earlierNews')} items={earlierItems} />
      {visibleCount < items.length && (
        <Button
          variant="secondary"
          label={t('tension.pair.moreNews')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
