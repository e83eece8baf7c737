import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { NewsFilter } from '@/api/news';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { NewsListSkeleton } from '@/components/news/NewsListSkeleton';
import { useIsOffline } from '@/stores/connectionStore';
import { resetFeedFilter } from '@/stores/feedFilterStore';

import { isFilterEmpty } from './data/useNewsFilter';

interface FeedEmptyStateProps {
  query: UseQueryResult;
  filter: NewsFilter;
}

export function FeedEmptyState({ query, filter }: FeedEmptyStateProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!isFilterEmpty(filter) && (query.isSuccess || isOffline)) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('feed.noMatch.title')}
        message={t(isOffline ? 'feed.noMatch.offlineMessage' : 'feed.noMatch.message')}
        action={{ label: t('feed.noMatch.action'), onPress: resetFeedFilter }}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPending) return <NewsListSkeleton />;
  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('feed.empty.title')}
      message={t('feed.empty.message')}
      action={{ label: t('feed.empty.action'), onPress: query.refetch }}
    />
  );
}
