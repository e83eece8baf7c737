import type { NewsItem, NewsPage } from '@/api/types';

let itemCount = 0;

/** Each item is one minute older than the one built before it, and is a story of its own. */
export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  itemCount += 1;
  return {
    id: `item-${itemCount}`,
    title: `Headline ${itemCount}`,
    summary: `Summary ${itemCount}`,
    url: `https://news.test/${itemCount}`,
    source: 'Sample Wire',
    publisher: 'Sample Wire',
    ownership: 'independent',
    publishedAt: new Date(Date.UTC(2027, 0, 9, 12) - itemCount * 60_000).toISOString(),
    region: 'europe',
    threat: 'low',
    keywords: [],
    countries: [],
    location: null,
    storyId: `story-${itemCount}`,
    sourceCount: 1,
    ...overrides,
  };
}

export function buildNewsItems(count: number): NewsItem[] {
  return Array.from({ length: count }, () => buildNewsItem());
}

export function buildNewsPage(items: NewsItem[], nextCursor: string | null = null): NewsPage {
  return { items, nextCursor };
}
