import type { NewsItem } from '@/api/types';

import { formatUtcDateTime } from './time';

export function compareNewestFirst(first: NewsItem, second: NewsItem): number {
  return Date.parse(second.publishedAt) - Date.parse(first.publishedAt);
}

/** Keeps the first item of each id. */
export function removeDuplicateItems(items: NewsItem[]): NewsItem[] {
  const itemsById = new Map<string, NewsItem>();
  for (const item of items) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

export function formatCitation(
  item: Pick<NewsItem, 'title' | 'source' | 'publishedAt' | 'url'>,
): string {
  return `“${item.title}”, ${item.source}, ${formatUtcDateTime(item.publishedAt)}\n${item.url}`;
}
