import { useMemo } from 'react';

import type { NewsFilter } from '@/api/news';
import type { NewsItem } from '@/api/types';
import { useCachedNews } from '@/hooks/useCachedNews';
import { useIsOffline } from '@/stores/connectionStore';
import { compareNewestFirst, removeDuplicateItems } from '@/utils/newsItems';

import { filterCachedItems } from './filterCachedItems';

/** `serverItems` newest first, with the matching cached items before they load and offline. */
export function useFeedItems(filter: NewsFilter, serverItems: NewsItem[] | undefined): NewsItem[] {
  const cachedItems = useCachedNews();
  const isOffline = useIsOffline();

  return useMemo(() => {
    const needsCache = isOffline || !serverItems;
    const cachedMatches = needsCache ? filterCachedItems(cachedItems ?? [], filter) : [];
    return removeDuplicateItems([...(serverItems ?? []), ...cachedMatches]).sort(
      compareNewestFirst,
    );
  }, [cachedItems, filter, isOffline, serverItems]);
}
