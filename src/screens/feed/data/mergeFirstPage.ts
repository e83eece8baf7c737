import type { NewsPage } from '@/api/types';
import { removeDuplicateItems } from '@/utils/newsItems';

/**
 * Replaces the start of `loadedPages` with `firstPage`, so that an update costs one request however
 * far the reader has scrolled. Without an overlap there may be a gap, so `loadedPages` is
 * discarded.
 */
export function mergeFirstPage(firstPage: NewsPage, loadedPages: NewsPage | undefined): NewsPage {
  if (!loadedPages || firstPage.nextCursor === null) return firstPage;

  const lastId = firstPage.items.at(-1)?.id;
  const overlapIndex = loadedPages.items.findIndex((item) => item.id === lastId);
  if (overlapIndex === -1) return firstPage;

  return {
    items: removeDuplicateItems([...firstPage.items, ...loadedPages.items.slice(overlapIndex)]),
    nextCursor: loadedPages.nextCursor,
  };
}
