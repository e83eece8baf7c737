import { MINUTE_MS } from '@/utils/time';

import type { ApiClient } from './client';
import type { paths } from './schema';
import type { NewsItem, NewsPage, Schemas } from './types';

export const NEWS_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

type NewsParameters = NonNullable<paths['/news']['get']['parameters']['query']>;

export type NewsFilter = Omit<NewsParameters, 'cursor' | 'limit'>;
export type Story = Schemas['Story'];
export type BreakingStories = Schemas['BreakingStories'];

export async function fetchNewsPage(api: ApiClient, params: NewsParameters): Promise<NewsPage> {
  return (await api.get<NewsPage>('/news', { params })).data;
}

export async function fetchNewsItem(api: ApiClient, newsId: string): Promise<NewsItem> {
  return (await api.get<NewsItem>(`/news/${encodeURIComponent(newsId)}`)).data;
}

export async function fetchStory(api: ApiClient, storyId: string): Promise<Story> {
  return (await api.get<Story>(`/stories/${encodeURIComponent(storyId)}`)).data;
}

export async function fetchBreakingStories(api: ApiClient): Promise<BreakingStories> {
  return (await api.get<BreakingStories>('/stories/breaking')).data;
}
