import type { NewsFilter } from '@/api/news';
import type { NewsItem } from '@/api/types';
import { containsPhrase, matchesSearch } from '@/utils/text';

function matchesWatchlist(item: NewsItem, { country, keyword }: NewsFilter): boolean {
  if (!country?.length && !keyword?.length) return true;
  return (
    (country ?? []).some((code) => item.countries.includes(code)) ||
    (keyword ?? []).some((phrase) => containsPhrase(`${item.title} ${item.summary}`, phrase))
  );
}

/** Applies the `/news` filter on the phone, for when the server has not responded. */
export function filterCachedItems(items: NewsItem[], filter: NewsFilter): NewsItem[] {
  return items.filter(
    (item) =>
      (!filter.region || item.region === filter.region) &&
      (!filter.threat?.length || filter.threat.includes(item.threat)) &&
      (!filter.q || matchesSearch(`${item.title} ${item.summary}`, filter.q)) &&
      matchesWatchlist(item, filter),
  );
}
