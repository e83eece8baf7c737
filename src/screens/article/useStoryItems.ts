import { useQuery } from '@tanstack/react-query';

import { fetchStory } from '@/api/news';
import type { NewsItem } from '@/api/types';
import { useCachedNews } from '@/hooks/useCachedNews';
import { useServices } from '@/services/appServices';

/** The items of a story, oldest first. Until the server responds, those in the cache. */
export function useStoryItems(storyId: string): { items: NewsItem[]; isComplete: boolean } {
  const { api } = useServices();
  const cachedItems = useCachedNews() ?? [];
  const story = useQuery({
    queryKey: ['news', 'story', storyId],
    queryFn: () => fetchStory(api, storyId),
  }).data;

  if (story) return { items: story.items, isComplete: true };
  return {
    items: cachedItems.filter((item) => item.storyId === storyId).reverse(),
    isComplete: false,
  };
}
