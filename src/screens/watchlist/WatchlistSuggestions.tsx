import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { toggleWatchlistEntry, useWatchlistStore, type Watchlist } from '@/stores/watchlistStore';
import { getCountryName, searchCountries } from '@/utils/countries';

import { CountryFlag } from './CountryFlag';

const MAX_COUNTRY_COUNT = 6;

interface WatchlistSuggestionsProps {
  query: string;
  onToggle: () => void;
}

export function WatchlistSuggestions({ query, onToggle }: WatchlistSuggestionsProps) {
  const { t } = useTranslation();
  const { countries, keywords } = useWatchlistStore();
  const keyword = keywords.find((entry) => entry.toLowerCase() === query.toLowerCase()) ?? query;

  function toggleEntry(kind: keyof Watchlist, entry: string): void {
    if (toggleWatchlistEntry(kind, entry)) onToggle();
  }

  return (
    <RowGroup>
      {searchCountries(query)
        .slice(0, MAX_COUNTRY_COUNT)
        .map((code) => (
          <ChoiceRow
            key={code}
            role="checkbox"
            leading={<CountryFlag code={code} />}
            title={getCountryName(code)}
            subtitle={t('watchlist.countryDescription')}
            isSelected={countries.includes(code)}
            onPress={() => toggleEntry('countries', code)}
          />
        ))}
      <ChoiceRow
        role="checkbox"
        leading={<IconTile icon="text" />}
        title={t('watchlist.followKeyword', { keyword })}
        subtitle={t('watchlist.keywordDescription')}
        isSelected={keywords.includes(keyword)}
        onPress={() => toggleEntry('keywords', keyword)}
      />
    </RowGroup>
  );
}
