import { useEffect, useRef, useState } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useReadingStore } from '@/stores/readingStore';
import { MINUTE_MS } from '@/utils/time';

const MIN_VISIT_GAP_MS = 5 * MINUTE_MS;

/**
 * The publication time of the newest item that the previous visit showed. A visit starts at launch
 * and after `MIN_VISIT_GAP_MS` in the background, so a short switch of apps keeps the divider.
 */
export function useLastVisit(): number | null {
  const [lastVisitAt, setLastVisitAt] = useState(() => useReadingStore.getState().newestSeenAt);
  const isAppActive = useIsAppActive();
  const backgroundedAt = useRef(Infinity);

  useEffect(() => {
    if (!isAppActive) {
      backgroundedAt.current = Date.now();
    } else if (Date.now() - backgroundedAt.current >= MIN_VISIT_GAP_MS) {
      setLastVisitAt(useReadingStore.getState().newestSeenAt);
    }
  }, [isAppActive]);

  return lastVisitAt;
}
