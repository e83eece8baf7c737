import type { SavedItem } from '@/database/savedItems';

export function getSavedTitle(item: SavedItem): string {
  return item.snapshot.title;
}

export function getSavedByline(item: SavedItem): string {
  return item.snapshot.source;
}

export function getSearchableText(item: SavedItem): string {
  return [getSavedTitle(item), item.snapshot.summary, item.snapshot.source, item.note].join(' ');
}
