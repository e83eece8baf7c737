import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Stream, StreamKind } from '@/api/streams';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';

import { GridSkeleton } from './GridSkeleton';

interface GridPlaceholderProps {
  streamsQuery: UseQueryResult<Stream[]>;
  kind: StreamKind;
  isSearching: boolean;
  onClearSearch: () => void;
}

/** What the grid shows when it has no tiles. */
export function GridPlaceholder({
  streamsQuery,
  kind,
  isSearching,
  onClearSearch,
}: GridPlaceholderProps) {
  const { t } = useTranslation();
  const { data, error, refetch } = streamsQuery;

  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <GridSkeleton />;

  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title={t(`broadcast.noMatch.${kind}`)}
        message={t('broadcast.noMatch.message')}
        action={{ label: t('common.clearSearch'), onPress: onClearSearch }}
      />
    );
  }

  return (
    <EmptyState
      icon={kind === 'channel' ? 'tv-outline' : 'videocam-outline'}
      title={t(`broadcast.empty.${kind}`)}
      message={t('broadcast.empty.message')}
      action={{ label: t('broadcast.empty.action'), onPress: refetch }}
    />
  );
}
