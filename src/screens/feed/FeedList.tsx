import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';

import type { NewsFilter } from '@/api/news';
import type { NewsItem } from '@/api/types';
import { PullToRefresh } from '@/components/layout/PullToRefresh';
import { ScreenList } from '@/components/layout/ScreenList';
import { NewsCard } from '@/components/news/NewsCard';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { markAsSeen } from '@/stores/readingStore';

import { groupByStory } from './data/groupByStory';
import { useFeedItems } from './data/useFeedItems';
import { useNewsPages } from './data/useNewsPages';
import { useStableItems } from './data/useStableItems';
import { FeedEmptyState } from './FeedEmptyState';
import { FeedFooter } from './FeedFooter';
import { LastVisitDivider } from './LastVisitDivider';
import { NewItemsButton } from './NewItemsButton';
import { StaleFeedCallout } from './StaleFeedCallout';

/** Past this scroll offset, new items are withheld so that the list does not move. */
const FREEZE_OFFSET = 40;

function findDividerIndex(rows: NewsItem[], lastVisitAt: number | null): number | null {
  if (lastVisitAt === null) return null;
  const index = rows.findIndex((item) => Date.parse(item.publishedAt) <= lastVisitAt);
  return index > 0 ? index : null;
}

interface FeedListProps {
  filter: NewsFilter;
  lastVisitAt: number | null;
}

export function FeedList({ filter, lastVisitAt }: FeedListProps) {
  const listRef = useRef<FlatList<NewsItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const isGroupingStories = usePreferencesStore((state) => state.isGroupingStories);
  useScrollToTop(listRef);

  const pages = useNewsPages(filter);
  const items = useFeedItems(filter, pages.query.data?.items);
  const { visibleItems, newItemCount } = useStableItems(items, isScrolled);
  const rows = useMemo(
    () => (isGroupingStories ? groupByStory(visibleItems) : visibleItems),
    [isGroupingStories, visibleItems],
  );
  const dividerIndex = findDividerIndex(rows, lastVisitAt);

  const newestPublishedAt = visibleItems[0]?.publishedAt;
  useEffect(() => {
    if (newestPublishedAt) markAsSeen(Date.parse(newestPublishedAt));
  }, [newestPublishedAt]);

  function showNewItems(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsScrolled(false);
  }

  return (
    <View style={styles.container}>
      <ScreenList
        ref={listRef}
        testID="feed-list"
        data={rows}
        renderItem={({ item, index }) => (
          <>
            {index === dividerIndex && <LastVisitDivider />}
            <NewsCard item={item} />
          </>
        )}
        ListHeaderComponent={pages.query.isError && rows.length > 0 ? <StaleFeedCallout /> : null}
        ListEmptyComponent={<FeedEmptyState query={pages.query} filter={filter} />}
        ListFooterComponent={rows.length > 0 ? <FeedFooter pages={pages} /> : null}
        refreshControl={<PullToRefresh onRefresh={pages.query.refetch} />}
        // The error footer changes the content height, which would fire this again in a loop.
        onEndReached={pages.nextPageStatus === 'error' ? undefined : pages.loadNextPage}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > FREEZE_OFFSET)}
        scrollEventThrottle={16}
        windowSize={9}
      />
      {newItemCount > 0 && <NewItemsButton count={newItemCount} onPress={showNewItems} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
