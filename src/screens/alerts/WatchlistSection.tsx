import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { WatchlistRow } from '@/components/rows/WatchlistRow';
import { Section } from '@/components/Section';
import { updateAlertSettings, useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { countWatchlistEntries, useWatchlistStore } from '@/stores/watchlistStore';

import { Warning } from './notes';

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
      {isWatchlistOnly && entryCount === 0 && <Warning>{t('alerts.watchlist.empty')}</Warning>}
    </Section>
  );
}
