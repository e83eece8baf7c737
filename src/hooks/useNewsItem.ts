import { useQuery } from '@tanstack/react-query';

import { fetchNewsItem } from '@/api/news';
import type { NewsItem } from '@/api/types';
import { useServices } from '@/services/appServices';

import { useCachedNews } from './useCachedNews';
import { useSavedItems } from './useSavedItems';

export function getNewsItemKey(newsId: string): string[] {
  return ['news', 'item', newsId];
}

interface NewsItemResult {
  item: NewsItem | undefined;
  error: Error | null;
  refetch: () => void;
}

/** The server's copy of an item or, until that loads, any copy on the phone. */
export function useNewsItem(newsId: string): NewsItemResult {
  const { api } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: getNewsItemKey(newsId),
    queryFn: () => fetchNewsItem(api, newsId),
  });
  const cachedItem = useCachedNews()?.find((item) => item.id === newsId);
  const savedItem = useSavedItems().data?.find((item) => item.refId === newsId);
  const snapshot = savedItem?.kind === 'news' ? savedItem.snapshot : undefined;

  return { item: data ?? cachedItem ?? snapshot, error, refetch };
}
