import { type QueryClient, useQuery } from '@tanstack/react-query';

import { fetchNewsPage, NEWS_REFRESH_INTERVAL_MS } from '@/api/news';
import type { NewsItem } from '@/api/types';
import { useServices } from '@/services/appServices';
import { compareNewestFirst, removeDuplicateItems } from '@/utils/newsItems';

const CACHED_ITEM_COUNT = 300;

// Outside the `news` key, so that a live update does not download all 300 items again.
const CACHED_NEWS_KEY = ['cachedNews'];

/** The newest items, kept on the phone for an instant start and for offline use. */
export function useCachedNews(): NewsItem[] | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: CACHED_NEWS_KEY,
    queryFn: async () => (await fetchNewsPage(api, { limit: CACHED_ITEM_COUNT })).items,
    staleTime: NEWS_REFRESH_INTERVAL_MS,
    refetchInterval: NEWS_REFRESH_INTERVAL_MS,
    meta: { isPersisted: true },
  }).data;
}

/** Adds `items` between two full refreshes. The cache keeps the age of its last full refresh. */
export function addToCachedNews(queryClient: QueryClient, items: NewsItem[]): void {
  const state = queryClient.getQueryState<NewsItem[]>(CACHED_NEWS_KEY);
  if (!state?.data) return;

  const mergedItems = removeDuplicateItems([...items, ...state.data]).sort(compareNewestFirst);
  queryClient.setQueryData(CACHED_NEWS_KEY, mergedItems.slice(0, CACHED_ITEM_COUNT), {
    updatedAt: state.dataUpdatedAt,
  });
}
