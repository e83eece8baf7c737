import { create } from 'zustand';

import type { Region, Threat } from '@/api/types';

interface FeedFilter {
  region: Region | null;
  /** Empty for every level. */
  threats: Threat[];
  isWatchlistOnly: boolean;
  /** Null while the search field is closed. */
  searchText: string | null;
}

const EMPTY_FILTER: FeedFilter = {
  region: null,
  threats: [],
  isWatchlistOnly: false,
  searchText: null,
};

export const useFeedFilterStore = create<FeedFilter>(() => EMPTY_FILTER);

export function updateFeedFilter(changes: Partial<FeedFilter>): void {
  useFeedFilterStore.setState(changes);
}

/** Clears every filter, then applies `filter`. */
export function resetFeedFilter(filter?: Partial<FeedFilter>): void {
  useFeedFilterStore.setState({ ...EMPTY_FILTER, ...filter });
}
