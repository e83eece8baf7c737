import { useEffect, useEffectEvent } from 'react';

import { useNewsItem } from '@/hooks/useNewsItem';

import { createStoryPin, type StoryPin } from '../mapItems';

interface LinkedStoryLoaderProps {
  newsId: string;
  /** `pin` is null when the item cannot be loaded or has no location. */
  onSettled: (pin: StoryPin | null) => void;
}

/** Loads the item of the route's `newsId`. A component, because the parameter is optional. */
export function LinkedStoryLoader({ newsId, onSettled }: LinkedStoryLoaderProps) {
  const { item, error } = useNewsItem(newsId);
  const handleSettled = useEffectEvent(onSettled);

  useEffect(() => {
    if (item) handleSettled(createStoryPin(item));
    else if (error) handleSettled(null);
  }, [item, error]);

  return null;
}
