import { useTranslation } from 'react-i18next';

import { countWatchlistEntries, useWatchlistStore } from '@/stores/watchlistStore';

import { IconTile } from '../IconTile';
import { LinkRow } from './LinkRow';

/** The link to the watchlist editor. */
export function WatchlistRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const entryCount = useWatchlistStore(countWatchlistEntries);

  return (
    <LinkRow
      leading={<IconTile icon="star" />}
      title={t('watchlist.title')}
      subtitle={t('watchlist.summary', { count: entryCount })}
      onPress={onPress}
    />
  );
}
