import { useMemo } from 'react';

import { NEWS_REFRESH_INTERVAL_MS } from '@/api/news';
import { useBreakingStories } from '@/hooks/useBreakingStories';
import { useNow } from '@/hooks/useNow';
import { DAY_MS } from '@/utils/time';

import { createStoryPin, type StoryPin } from '../mapItems';

/** The located breaking stories, preceded by `linkedPin`, which may be of any level or age. */
export function useStoryPins(linkedPin: StoryPin | undefined): StoryPin[] {
  const newsItems = useBreakingStories().data?.items;
  const now = useNow(NEWS_REFRESH_INTERVAL_MS);

  return useMemo(() => {
    const breakingPins = (newsItems ?? [])
      .filter((newsItem) => now - Date.parse(newsItem.publishedAt) <= DAY_MS)
      .filter((newsItem) => newsItem.storyId !== linkedPin?.newsItem.storyId)
      .flatMap((newsItem) => createStoryPin(newsItem) ?? []);
    return linkedPin ? [linkedPin, ...breakingPins] : breakingPins;
  }, [linkedPin, newsItems, now]);
}
