import { useMemo } from 'react';

import type { AlertFilters } from '@/api/alerts';
import { useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { useWatchlistStore } from '@/stores/watchlistStore';

import { useTimeZone } from '../useTimeZone';

/** The watchlist and the time zone are included only while a setting uses them. */
export function useAlertFilters(): AlertFilters {
  const { regions, isWatchlistOnly, hasQuietHours, quietHours } = useAlertSettingsStore();
  const watchlist = useWatchlistStore();
  const timeZone = useTimeZone();

  return useMemo(
    () => ({
      regions,
      watchlist: isWatchlistOnly ? watchlist : null,
      quietHours: hasQuietHours ? { ...quietHours, timeZone } : null,
    }),
    [hasQuietHours, isWatchlistOnly, quietHours, regions, timeZone, watchlist],
  );
}
