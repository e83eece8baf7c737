import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fetchSources } from '@/api/sources';
import { Callout } from '@/components/feedback/Callout';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { SearchField } from '@/components/inputs/SearchField';
import { PullToRefresh } from '@/components/layout/PullToRefresh';
import { ScreenList } from '@/components/layout/ScreenList';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/services/appServices';
import { spacing } from '@/theme';
import { joinDetails, matchesSearch } from '@/utils/text';
import { MINUTE_MS } from '@/utils/time';

import { RowsSkeleton } from './RowsSkeleton';
import { formatSourceDetails, SourceRow } from './SourceRow';

/** The news sources with their health. Those that are not up to date come first. */
export function SourceList() {
  const { t } = useTranslation();
  const { api } = useServices();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const { data, error, refetch } = useQuery({
    queryKey: ['sources'],
    queryFn: () => fetchSources(api),
    refetchInterval: MINUTE_MS,
    meta: { isPersisted: true },
  });

  const sources = data ?? [];
  const healthySources = sources.filter((source) => source.status === 'healthy');
  const unhealthySources = sources.filter((source) => source.status !== 'healthy');
  const matchingSources = [...unhealthySources, ...healthySources].filter((source) =>
    matchesSearch(
      joinDetails(source.name, source.publisher, formatSourceDetails(source)),
      searchText,
    ),
  );

  const header = (
    <View style={styles.header}>
      <Callout icon="pulse" iconColor={unhealthySources.length > 0 ? 'high' : 'success'}>
        {t('dataSources.summary', { healthyCount: healthySources.length, count: sources.length })}{' '}
        {t('dataSources.newsNote')}
      </Callout>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('dataSources.search')}
      />
    </View>
  );

  function renderPlaceholder(): ReactElement {
    if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton />;
    const reason = data.length > 0 ? 'noMatch' : 'empty';
    return (
      <EmptyState
        icon="newspaper-outline"
        {...t(`dataSources.${reason}`, { returnObjects: true })}
      />
    );
  }

  return (
    <ScreenList
      data={matchingSources}
      renderItem={({ item }) => <SourceRow source={item} now={now} />}
      ListHeaderComponent={sources.length > 0 ? header : null}
      ListEmptyComponent={renderPlaceholder()}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: spacing.md } });
