import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import type { NewsFilter } from '@/api/news';
import { useFeedFilterStore } from '@/stores/feedFilterStore';
import { useWatchlistStore } from '@/stores/watchlistStore';

const SEARCH_DEBOUNCE_MS = 250;

export function isFilterEmpty(filter: NewsFilter): boolean {
  return Object.keys(filter).length === 0;
}

/** The feed's controls as `/news` parameters. */
export function useNewsFilter(): NewsFilter {
  const { region, threats, isWatchlistOnly, searchText } = useFeedFilterStore();
  const { countries, keywords } = useWatchlistStore();
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const query = searchText ? debouncedText?.trim() : undefined;

  return useMemo(
    () => ({
      ...(region && { region }),
      ...(threats.length > 0 && { threat: threats }),
      ...(query && { q: query }),
      ...(isWatchlistOnly && { country: countries, keyword: keywords }),
    }),
    [region, threats, query, isWatchlistOnly, countries, keywords],
  );
}
