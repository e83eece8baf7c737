import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchCredits } from '@/api/sources';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Section } from '@/components/layout/Section';
import { LinkRow } from '@/components/rows/LinkRow';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useServices } from '@/services/appServices';
import { openExternalUrl } from '@/utils/openExternalUrl';

import { RowsSkeleton } from './RowsSkeleton';

const NOTES = [
  { name: 'baseMap', icon: 'earth' },
  { name: 'layers', icon: 'layers' },
  { name: 'quakes', icon: 'pulse' },
  { name: 'streams', icon: 'tv' },
] as const;

function CatalogCredits() {
  const { api } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['credits'],
    queryFn: () => fetchCredits(api),
    meta: { isPersisted: true },
  });

  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton />;
  return (
    <RowGroup>
      {data.map(({ name, licence, url }) => (
        <LinkRow
          key={name}
          title={name}
          subtitle={licence}
          trailing={<Icon name="open-outline" size={16} color="textTertiary" />}
          onPress={() => openExternalUrl(url)}
        />
      ))}
    </RowGroup>
  );
}

export function CreditList() {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <RowGroup>
        {NOTES.map(({ name, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`dataSources.notes.${name}.title`)}
            subtitle={t(`dataSources.notes.${name}.text`)}
          />
        ))}
      </RowGroup>
      <Section title={t('dataSources.credits')}>
        <CatalogCredits />
      </Section>
    </ScreenScrollView>
  );
}
