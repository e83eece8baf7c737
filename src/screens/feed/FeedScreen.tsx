import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { useFeedFilterStore } from '@/stores/feedFilterStore';
import { countWatchlistEntries, useWatchlistStore } from '@/stores/watchlistStore';

import { useLastVisit } from './data/useLastVisit';
import { useNewsFilter } from './data/useNewsFilter';
import { EmptyWatchlist } from './EmptyWatchlist';
import { FeedChips } from './FeedChips';
import { FeedHeader } from './FeedHeader';
import { FeedList } from './FeedList';
import { FilterSheet } from './FilterSheet';

export function FeedScreen() {
  const filter = useNewsFilter();
  const lastVisitAt = useLastVisit();
  const isWatchlistOnly = useFeedFilterStore((state) => state.isWatchlistOnly);
  const watchlistEntryCount = useWatchlistStore(countWatchlistEntries);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  return (
    <Screen>
      <FeedHeader onOpenFilters={() => setIsFilterSheetOpen(true)} />
      <FeedChips />
      {isWatchlistOnly && watchlistEntryCount === 0 ? (
        <EmptyWatchlist />
      ) : (
        // The key starts each filter's list at the top.
        <FeedList key={hashKey([filter])} filter={filter} lastVisitAt={lastVisitAt} />
      )}
      <FilterSheet isOpen={isFilterSheetOpen} onClose={() => setIsFilterSheetOpen(false)} />
    </Screen>
  );
}
