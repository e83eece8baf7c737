import { useIsFocused } from '@react-navigation/native';
import {
  type MutationStatus,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchNewsPage, NEWS_REFRESH_INTERVAL_MS, type NewsFilter } from '@/api/news';
import type { NewsPage } from '@/api/types';
import { addToCachedNews } from '@/hooks/useCachedNews';
import { useServices } from '@/services/appServices';
import { removeDuplicateItems } from '@/utils/newsItems';
import { HOUR_MS } from '@/utils/time';

import { mergeFirstPage } from './mergeFirstPage';
import { isFilterEmpty } from './useNewsFilter';

export interface NewsPages {
  /** Its data is every loaded page, joined into one. */
  query: UseQueryResult<NewsPage>;
  loadNextPage: () => void;
  nextPageStatus: MutationStatus;
}

export function useNewsPages(filter: NewsFilter): NewsPages {
  const { api, queryClient } = useServices();
  const queryKey = ['news', 'pages', filter];

  const query = useQuery({
    queryKey,
    async queryFn() {
      const firstPage = await fetchNewsPage(api, filter);
      if (isFilterEmpty(filter)) addToCachedNews(queryClient, firstPage.items);
      return mergeFirstPage(firstPage, queryClient.getQueryData<NewsPage>(queryKey));
    },
    refetchInterval: NEWS_REFRESH_INTERVAL_MS,
    // Every search text is a query of its own, so unused ones are evicted.
    gcTime: HOUR_MS,
    enabled: useIsFocused(),
  });

  const nextPageMutation = useMutation({
    async mutationFn(cursor: string) {
      const nextPage = await fetchNewsPage(api, { ...filter, cursor });
      queryClient.setQueryData<NewsPage>(queryKey, (loadedPages) => {
        // A refresh may have replaced the pages that `cursor` continues.
        if (loadedPages?.nextCursor !== cursor) return loadedPages;
        return {
          ...nextPage,
          items: removeDuplicateItems([...loadedPages.items, ...nextPage.items]),
        };
      });
    },
  });

  function loadNextPage(): void {
    const cursor = query.data?.nextCursor;
    if (cursor && !nextPageMutation.isPending) nextPageMutation.mutate(cursor);
  }

  return { query, loadNextPage, nextPageStatus: nextPageMutation.status };
}
