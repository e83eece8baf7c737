import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { SearchHeader } from '@/components/layout/SearchHeader';
import { SegmentBar } from '@/components/layout/SegmentBar';
import { TabHeader } from '@/components/layout/TabHeader';
import { SAVED_STATES, type SavedItem, type SavedState } from '@/database/savedItems';
import { useSavedItems } from '@/hooks/useSavedItems';
import { joinDetails, matchesSearch } from '@/utils/text';

import { SavedCard } from './SavedCard';
import { SavedEmptyState } from './SavedEmptyState';
import { getSearchableText } from './savedItemText';
import { TransferSheet } from './transfer/TransferSheet';

const NO_ITEMS: SavedItem[] = [];

export function SavedScreen() {
  const { t } = useTranslation();
  const items = useSavedItems().data ?? NO_ITEMS;
  const [segment, setSegment] = useState<SavedState>('saved');
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isTransferSheetOpen, setIsTransferSheetOpen] = useState(false);
  const query = searchText?.trim() ?? '';
  const matchingItems = useMemo(
    () => (query ? items.filter((item) => matchesSearch(getSearchableText(item), query)) : items),
    [items, query],
  );

  const listItems = (state: SavedState) => matchingItems.filter((item) => item.state === state);
  const segments = SAVED_STATES.map((value) => {
    const count = listItems(value).length;
    return { value, label: joinDetails(t(`saved.segments.${value}`), count > 0 && `${count}`) };
  });

  return (
    <Screen>
      {searchText === null ? (
        <TabHeader title={t('common.tabs.Saved')} subtitle={t('saved.subtitle')}>
          {items.length > 0 && (
            <IconButton
              icon="search"
              accessibilityLabel={t('saved.search')}
              onPress={() => setSearchText('')}
            />
          )}
          <IconButton
            icon={items.length > 0 ? 'share-outline' : 'download-outline'}
            accessibilityLabel={t('saved.transfer.title')}
            onPress={() => setIsTransferSheetOpen(true)}
          />
        </TabHeader>
      ) : (
        <SearchHeader
          placeholder={t('saved.search')}
          value={searchText}
          onChangeText={setSearchText}
          onCancel={() => setSearchText(null)}
        />
      )}
      <SegmentBar segments={segments} selectedValue={segment} onChange={setSegment} />
      <ScreenList
        key={segment}
        data={listItems(segment)}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <SavedCard item={item} />}
        ListEmptyComponent={<SavedEmptyState segment={segment} query={query} />}
      />
      <TransferSheet
        items={items}
        isOpen={isTransferSheetOpen}
        onClose={() => setIsTransferSheetOpen(false)}
      />
    </Screen>
  );
}
