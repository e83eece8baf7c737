import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { WatchlistRow } from '@/components/rows/WatchlistRow';
import { updateAlertSettings, useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { countWatchlistEntries, useWatchlistStore } from '@/stores/watchlistStore';

import { DeliveryWarning } from './DeliveryWarning';

export function WatchlistSection({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  const isWatchlistOnly = useAlertSettingsStore((state) => state.isWatchlistOnly);
  const entryCount = useWatchlistStore(countWatchlistEntries);

  return (
    <Section title={t('settings.following')}>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="funnel" />}
          title={t('alerts.watchlist.title')}
          subtitle={t('alerts.watchlist.hint')}
          isOn={isWatchlistOnly}
          onChange={(isOn) => updateAlertSettings({ isWatchlistOnly: isOn })}
        />
        <WatchlistRow onPress={onEdit} />
      </RowGroup>
      {isWatchlistOnly && entryCount === 0 && (
        <DeliveryWarning>{t('alerts.watchlist.empty')}</DeliveryWarning>
      )}
    </Section>
  );
}
