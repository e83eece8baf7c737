import { type NewsItem, THREATS } from '@/api/types';
import { compareNewestFirst } from '@/utils/newsItems';

function compareMostSevereFirst(first: NewsItem, second: NewsItem): number {
  const severityOrder = THREATS.indexOf(first.threat) - THREATS.indexOf(second.threat);
  return severityOrder || compareNewestFirst(first, second);
}

/** Keeps, in the order of `items`, the most severe and then newest item of each story. */
export function groupByStory(items: NewsItem[]): NewsItem[] {
  const primaryItemByStoryId = new Map<string, NewsItem>();

  for (const item of [...items].sort(compareMostSevereFirst)) {
    const primaryItem = primaryItemByStoryId.get(item.storyId) ?? item;
    // An item that loaded later carries the story's newer source count.
    const hasNewerCount = item.sourceCount > primaryItem.sourceCount;
    primaryItemByStoryId.set(
      item.storyId,
      hasNewerCount ? { ...primaryItem, sourceCount: item.sourceCount } : primaryItem,
    );
  }

  return items.flatMap((item) => {
    const primaryItem = primaryItemByStoryId.get(item.storyId);
    return primaryItem?.id === item.id ? [primaryItem] : [];
  });
}
