import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/inputs/SearchField';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import {
  countWatchlistEntries,
  MAX_WATCHLIST_ENTRY_COUNT,
  useWatchlistStore,
} from '@/stores/watchlistStore';
import { splitSearchWords } from '@/utils/text';

import { WatchlistEntries } from './WatchlistEntries';
import { WatchlistSuggestions } from './WatchlistSuggestions';

const MAX_KEYWORD_LENGTH = 60;

export function WatchlistScreen() {
  const { t } = useTranslation();
  const entryCount = useWatchlistStore(countWatchlistEntries);
  const [text, setText] = useState('');

  return (
    <Screen>
      <StackHeader
        title={t('watchlist.title')}
        subtitle={t('watchlist.entryCount', {
          count: entryCount,
          limit: MAX_WATCHLIST_ENTRY_COUNT,
        })}
      />
      <ScreenScrollView>
        <SearchField
          placeholder={t('watchlist.add')}
          maxLength={MAX_KEYWORD_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {splitSearchWords(text).length > 0 ? (
          <WatchlistSuggestions query={text.trim()} onToggle={() => setText('')} />
        ) : (
          <WatchlistEntries />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
