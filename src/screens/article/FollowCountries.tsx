import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/inputs/Chip';
import { ChipGroup } from '@/components/inputs/ChipGroup';
import { Section } from '@/components/layout/Section';
import { toggleWatchlistEntry, useWatchlistStore } from '@/stores/watchlistStore';
import { getCountryName } from '@/utils/countries';

export function FollowCountries({ countryCodes }: { countryCodes: string[] }) {
  const { t } = useTranslation();
  const followedCodes = useWatchlistStore((state) => state.countries);

  return (
    <Section title={t('article.countries')}>
      <ChipGroup>
        {countryCodes.map((code) => {
          const isFollowed = followedCodes.includes(code);
          return (
            <Chip
              key={code}
              role="checkbox"
              icon={isFollowed ? 'star' : 'star-outline'}
              label={t(isFollowed ? 'article.following' : 'article.follow', {
                country: getCountryName(code),
              })}
              isSelected={isFollowed}
              onPress={() => toggleWatchlistEntry('countries', code)}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}
