import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STREAM_KINDS, type StreamKind } from '@/api/streams';
import { Screen } from '@/components/layout/Screen';
import { SearchHeader } from '@/components/layout/SearchHeader';
import { SegmentBar } from '@/components/layout/SegmentBar';
import { joinDetails, matchesSearch } from '@/utils/text';

import { BroadcastHeader } from './BroadcastHeader';
import { GridPlaceholder } from './GridPlaceholder';
import { StreamGrid } from './StreamGrid';
import { getSearchableText } from './streamText';
import { useStreams } from './useStreams';

export function BroadcastScreen() {
  const { t } = useTranslation();
  const streamsQuery = useStreams();
  const [kind, setKind] = useState<StreamKind>('channel');
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = searchText?.trim() ?? '';
  const matchingStreams = (streamsQuery.data ?? []).filter((stream) =>
    matchesSearch(getSearchableText(stream), query),
  );

  const listStreams = (value: StreamKind) =>
    matchingStreams.filter((stream) => stream.kind === value);
  const segments = STREAM_KINDS.map((value) => ({
    value,
    label: joinDetails(t(`broadcast.segments.${value}`), query && `${listStreams(value).length}`),
  }));
  const streams = listStreams(kind);

  return (
    <Screen>
      {searchText === null ? (
        <BroadcastHeader kind={kind} streams={streams} onSearch={() => setSearchText('')} />
      ) : (
        <SearchHeader
          placeholder={t('broadcast.search')}
          value={searchText}
          onChangeText={setSearchText}
          onCancel={() => setSearchText(null)}
        />
      )}
      <SegmentBar segments={segments} selectedValue={kind} onChange={setKind} />
      <StreamGrid
        key={kind}
        streams={streams}
        onRefresh={streamsQuery.refetch}
        placeholder={
          <GridPlaceholder
            streamsQuery={streamsQuery}
            kind={kind}
            isSearching={query !== ''}
            onClearSearch={() => setSearchText(null)}
          />
        }
      />
    </Screen>
  );
}
