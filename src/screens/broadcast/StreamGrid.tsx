import type { ReactElement } from 'react';

import type { Stream } from '@/api/streams';
import { PullToRefresh } from '@/components/layout/PullToRefresh';
import { ScreenList } from '@/components/layout/ScreenList';
import { useNow } from '@/hooks/useNow';

import { COLUMN_COUNT, gridStyles } from './gridStyles';
import { formatLocalTime } from './streamText';
import { StreamTile } from './StreamTile';

interface StreamGridProps {
  streams: Stream[];
  placeholder: ReactElement;
  onRefresh: () => Promise<{ error: unknown }>;
}

export function StreamGrid({ streams, placeholder, onRefresh }: StreamGridProps) {
  const now = useNow();

  return (
    <ScreenList
      data={streams}
      numColumns={COLUMN_COUNT}
      columnWrapperStyle={gridStyles.row}
      // Each tile draws a map, so fewer rows are mounted than by default.
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      renderItem={({ item }) => <StreamTile stream={item} localTime={formatLocalTime(item, now)} />}
      ListEmptyComponent={placeholder}
    />
  );
}
