import { useTranslation } from 'react-i18next';

import type { TensionOverview } from '@/api/tension';
import { Callout } from '@/components/feedback/Callout';
import { Skeleton } from '@/components/feedback/Skeleton';
import { PullToRefresh } from '@/components/layout/PullToRefresh';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { RowGroup } from '@/components/rows/RowGroup';

import { ActivityCard } from './ActivityCard';
import { DashboardPlaceholder } from './DashboardPlaceholder';
import { PairRow } from './PairRow';
import { SectionWithMethod } from './SectionWithMethod';
import { TensionErrorState } from './TensionErrorState';
import { useTensionOverview } from './tensionQueries';
import { TierCard } from './TierCard';

function Overview({ overview: { tier, activity, pairs } }: { overview: TensionOverview }) {
  const { t } = useTranslation();
  const isCalibrating = pairs.some((pair) => pair.medianScore === null);

  return (
    <>
      <TierCard tier={tier} pairs={pairs} />
      <ActivityCard points={activity} />
      <SectionWithMethod title={t('tension.pairs.title')}>
        {isCalibrating && <Callout icon="hourglass-outline">{t('tension.calibrating')}</Callout>}
        <RowGroup>
          {pairs.map((pair) => (
            <PairRow key={pair.pairId} pair={pair} />
          ))}
        </RowGroup>
      </SectionWithMethod>
    </>
  );
}

export function Dashboard() {
  const { data, error, refetch } = useTensionOverview();

  return (
    <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refetch} />}>
      {data && <Overview overview={data} />}
      {!data && error && <TensionErrorState error={error} onRetry={refetch} />}
      {!data && !error && (
        <Skeleton>
          <DashboardPlaceholder />
        </Skeleton>
      )}
    </ScreenScrollView>
  );
}
