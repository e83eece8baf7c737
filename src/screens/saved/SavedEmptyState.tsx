import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { NewsListSkeleton } from '@/components/news/NewsListSkeleton';
import type { SavedState } from '@/database/savedItems';
import { useSavedItems } from '@/hooks/useSavedItems';

export function SavedEmptyState({ segment, query }: { segment: SavedState; query: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPending, isError, refetch } = useSavedItems();

  if (isPending) return <NewsListSkeleton />;
  if (isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="critical"
        title={t('saved.loadFailed.title')}
        message={t('saved.loadFailed.message')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (query) {
    return (
      <EmptyState
        icon="search"
        title={t('saved.empty.search.title')}
        message={t('saved.empty.search.message', {
          segment: t(`saved.segments.${segment}`),
          query,
        })}
      />
    );
  }

  const feedAction = {
    label: t('saved.empty.saved.action'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
  };
  return (
    <EmptyState
      icon={segment === 'saved' ? 'bookmark-outline' : 'archive-outline'}
      title={t(`saved.empty.${segment}.title`)}
      message={t(`saved.empty.${segment}.message`)}
      action={segment === 'saved' ? feedAction : undefined}
    />
  );
}
