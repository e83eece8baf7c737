import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

export function EmptyWatchlist() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenScrollView>
      <EmptyState
        icon="star-outline"
        title={t('feed.emptyWatchlist.title')}
        message={t('feed.emptyWatchlist.message')}
        action={{ label: t('watchlist.edit'), onPress: () => navigation.navigate('Watchlist') }}
      />
    </ScreenScrollView>
  );
}
