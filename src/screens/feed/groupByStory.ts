import { type NewsItem, THREATS } from '@/api/types';
import { compareNewestFirst } from '@/utils/newsItems';

function compareMostSevereFirst(first: NewsItem, second: NewsItem): number {
  const severityOrder = THREATS.indexOf(first.threat) - THREATS.indexOf(second.threat);
  return severityOrder || compareNewestFirst(first, second);
}

/** Keeps, in the order of `items`, the most severe and then newest item of each story. */
export function groupByStory(items: NewsItem[]): NewsItem[] {
  const leadItems = new Map<string, NewsItem>();

  for (const item of [...items].sort(compareMostSevereFirst)) {
    const leadItem = leadItems.get(item.storyId) ?? item;
    // An item that loaded later carries the story's newer source count.
    const hasNewerCount = item.sourceCount > leadItem.sourceCount;
    leadItems.set(
      item.storyId,
      hasNewerCount ? { ...leadItem, sourceCount: item.sourceCount } : leadItem,
    );
  }

  return items.flatMap((item) => {
    const leadItem = leadItems.get(item.storyId);
    return leadItem?.id === item.id ? [leadItem] : [];
  });
}
