import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { SearchHeader } from '@/components/layout/SearchHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { useBreakingStories } from '@/hooks/useBreakingStories';
import { useConnectionStore, useIsOffline } from '@/stores/connectionStore';
import { updateFeedFilter, useFeedFilterStore } from '@/stores/feedFilterStore';
import { joinDetails } from '@/utils/text';

export function FeedHeader({ onOpenFilters }: { onOpenFilters: () => void }) {
  const { t } = useTranslation();
  const { searchText, threats } = useFeedFilterStore();
  const isOffline = useIsOffline();
  const isLive = useConnectionStore((state) => state.isSocketOpen) && !isOffline;
  const breakingStories = useBreakingStories().data;

  const filterButton = (
    <IconButton
      icon="options-outline"
      accessibilityLabel={t('feed.filters')}
      isActive={threats.length > 0}
      onPress={onOpenFilters}
    />
  );

  if (searchText !== null) {
    return (
      <SearchHeader
        placeholder={t('feed.search')}
        value={searchText}
        onChangeText={(text) => updateFeedFilter({ searchText: text })}
        onCancel={() => updateFeedFilter({ searchText: null })}
      >
        {filterButton}
      </SearchHeader>
    );
  }

  const onlineSubtitle = joinDetails(
    t(isLive ? 'feed.live' : 'feed.connecting'),
    breakingStories && t('feed.criticalCount', { count: breakingStories.criticalCount }),
  );

  return (
    <TabHeader
      title={t('common.tabs.Feed')}
      subtitle={isOffline ? t('feed.cached') : onlineSubtitle}
      isLive={isLive}
    >
      <IconButton
        icon="search"
        accessibilityLabel={t('feed.search')}
        onPress={() => updateFeedFilter({ searchText: '' })}
      />
      {filterButton}
    </TabHeader>
  );
}
