import { t } from 'i18next';
import { create } from 'zustand';

import { toggleValue } from '@/utils/arrays';
import { showNotice } from '@/utils/notices';

export const MAX_WATCHLIST_ENTRY_COUNT = 50;

export interface Watchlist {
  /** ISO 3166-1 alpha-2 codes. */
  countries: string[];
  keywords: string[];
}

export const useWatchlistStore = create<Watchlist>(() => ({ countries: [], keywords: [] }));

export function countWatchlistEntries({ countries, keywords }: Watchlist): number {
  return countries.length + keywords.length;
}

/** Adds or removes `entry`. Returns false, after a notice, when the watchlist is full. */
export function toggleWatchlistEntry(kind: keyof Watchlist, entry: string): boolean {
  const watchlist = useWatchlistStore.getState();
  const nextWatchlist = { ...watchlist, [kind]: toggleValue(watchlist[kind], entry) };

  if (countWatchlistEntries(nextWatchlist) > MAX_WATCHLIST_ENTRY_COUNT) {
    showNotice('warning', t('watchlist.full', { limit: MAX_WATCHLIST_ENTRY_COUNT }));
    return false;
  }
  useWatchlistStore.setState(nextWatchlist);
  return true;
}
