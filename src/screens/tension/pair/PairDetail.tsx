import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/client';
import type { TensionPair } from '@/api/tension';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PullToRefresh } from '@/components/layout/PullToRefresh';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { NewsListSkeleton } from '@/components/news/NewsListSkeleton';

import { TensionErrorState } from '../TensionErrorState';
import { useTensionOverview, useTensionPair } from '../tensionQueries';
import { PairHeader } from './PairHeader';
import { RelatedNews } from './RelatedNews';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreCard } from './ScoreCard';

function selectNewerPair(first?: TensionPair, second?: TensionPair): TensionPair | undefined {
  if (!first || !second) return first ?? second;
  return Date.parse(first.updatedAt) >= Date.parse(second.updatedAt) ? first : second;
}

function PairErrorState({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnknownPair = hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request');

  if (!isUnknownPair) return <TensionErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="speedometer-outline"
      title={t('tension.pair.unknown.title')}
      message={t('tension.pair.unknown.message')}
      action={{
        label: t('tension.pair.unknown.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Tension' }, { pop: true }),
      }}
    />
  );
}

export function PairDetail({ pairId }: { pairId: string }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useTensionPair(pairId);
  // The overview has everything but the news, so any pair opens at once, offline too.
  const listedPair = useTensionOverview().data?.pairs.find((pair) => pair.pairId === pairId);
  const pair = selectNewerPair(data?.pair, listedPair);

  return (
    <Screen>
      {pair ? <PairHeader pair={pair} /> : <StackHeader title={t('common.tabs.Tension')} />}
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refetch} />}>
        {pair && <ScoreCard pair={pair} />}
        {pair && <ScoreBreakdown pair={pair} />}
        {data && <RelatedNews items={data.relatedNews} scoredAt={data.pair.updatedAt} />}
        {!data && error && <PairErrorState error={error} onRetry={refetch} />}
        {!data && !error && <NewsListSkeleton />}
      </ScreenScrollView>
    </Screen>
  );
}
