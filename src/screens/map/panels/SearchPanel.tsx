import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { SearchHeader } from '@/components/layout/SearchHeader';
import { useIsPro } from '@/hooks/useEntitlement';

import { ItemRow } from '../ItemRow';
import type { Feature } from '../mapItems';
import { buildSearchIndex, searchFeatures } from './searchFeatures';

interface SearchPanelProps {
  features: Feature[];
  onSelect: (feature: Feature) => void;
  onUnlock: () => void;
  onClose: () => void;
}

export function SearchPanel({ features, onSelect, onUnlock, onClose }: SearchPanelProps) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const searchIndex = useMemo(() => buildSearchIndex(features), [features]);
  const results = useMemo(() => searchFeatures(searchIndex, query), [searchIndex, query]);

  const emptyState = query ? (
    <EmptyState
      icon="search"
      title={t('map.search.emptyTitle')}
      message={t(isPro ? 'map.search.emptyMessage' : 'map.search.emptyFreeMessage')}
      action={isPro ? undefined : { label: t('map.search.seePro'), onPress: onUnlock }}
    />
  ) : (
    <EmptyState
      icon="locate"
      title={t('map.search.promptTitle')}
      message={t('map.search.promptMessage')}
    />
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <SearchHeader
          placeholder={t('map.search.label')}
          value={text}
          onChangeText={setText}
          onCancel={onClose}
        />
        <ScreenList
          data={results}
          renderItem={({ item }) => <ItemRow item={item} onPress={() => onSelect(item)} />}
          ItemSeparatorComponent={null}
          ListEmptyComponent={emptyState}
        />
      </Screen>
    </View>
  );
}
