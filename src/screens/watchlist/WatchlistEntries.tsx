import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { Callout } from '@/components/feedback/Callout';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import {
  countWatchlistEntries,
  toggleWatchlistEntry,
  useWatchlistStore,
  type Watchlist,
} from '@/stores/watchlistStore';
import { getCountryName } from '@/utils/countries';

import { CountryFlag } from './CountryFlag';

interface EntrySectionProps {
  kind: keyof Watchlist;
  getLabel: (entry: string) => string;
  renderIcon: (entry: string) => ReactNode;
}

function EntrySection({ kind, getLabel, renderIcon }: EntrySectionProps) {
  const { t } = useTranslation();
  const entries = useWatchlistStore((state) => state[kind]);
  if (entries.length === 0) return null;

  return (
    <Section title={t(`watchlist.${kind}`)}>
      <RowGroup>
        {entries.map((entry) => (
          <Row
            key={entry}
            leading={renderIcon(entry)}
            title={getLabel(entry)}
            trailing={
              <IconButton
                icon="close"
                accessibilityLabel={t('watchlist.remove', { label: getLabel(entry) })}
                onPress={() => toggleWatchlistEntry(kind, entry)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function WatchlistEntries() {
  const { t } = useTranslation();
  const entryCount = useWatchlistStore(countWatchlistEntries);

  if (entryCount === 0) {
    return (
      <EmptyState
        icon="star-outline"
        title={t('watchlist.empty.title')}
        message={t('watchlist.empty.message')}
      />
    );
  }
  return (
    <>
      <EntrySection
        kind="countries"
        getLabel={getCountryName}
        renderIcon={(code) => <CountryFlag code={code} />}
      />
      <EntrySection
        kind="keywords"
        getLabel={(keyword) => keyword}
        renderIcon={() => <IconTile icon="text" />}
      />
      <Callout>{t('watchlist.usage')}</Callout>
    </>
  );
}
