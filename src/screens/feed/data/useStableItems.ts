import { useMemo, useState } from 'react';

import type { NewsItem } from '@/api/types';

interface StableItems {
  visibleItems: NewsItem[];
  newItemCount: number;
}

function splitNewItems(items: NewsItem[], snapshot: NewsItem[] | null): StableItems {
  if (!snapshot?.length) return { visibleItems: items, newItemCount: 0 };

  const snapshotIds = new Set(snapshot.map((item) => item.id));
  const lastKnownIndex = items.findLastIndex((item) => snapshotIds.has(item.id));
  const olderItems = lastKnownIndex === -1 ? [] : items.slice(lastKnownIndex + 1);
  const unknownCount = items.filter((item) => !snapshotIds.has(item.id)).length;

  return {
    visibleItems: [...snapshot, ...olderItems],
    newItemCount: unknownCount - olderItems.length,
  };
}

/**
 * While `isFrozen`, withholds the items that would be inserted above the reader and counts them.
 * Older pages are still appended.
 */
export function useStableItems(items: NewsItem[], isFrozen: boolean): StableItems {
  const [snapshot, setSnapshot] = useState<NewsItem[] | null>(null);
  const stableItems = useMemo(() => splitNewItems(items, snapshot), [items, snapshot]);

  // Appended pages join the snapshot, so they stay when a refresh replaces all of `items`.
  const { visibleItems } = stableItems;
  if (isFrozen && visibleItems.length !== snapshot?.length) setSnapshot(visibleItems);
  if (!isFrozen && snapshot) setSnapshot(null);

  return stableItems;
}
