import { useTranslation } from 'react-i18next';

import type { SentAlert } from '@/api/alerts';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { PullToRefresh } from '@/components/layout/PullToRefresh';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Section } from '@/components/layout/Section';
import { StackHeader } from '@/components/layout/StackHeader';
import { NewsCard } from '@/components/news/NewsCard';
import { NewsListSkeleton } from '@/components/news/NewsListSkeleton';
import { useAlertHistory } from '@/hooks/alerts/useAlertHistory';
import type { RootScreenProps } from '@/navigation/types';
import { useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { formatUtcDateTime } from '@/utils/time';

function SentAlertRow({ sentAt, item }: SentAlert) {
  const { t } = useTranslation();
  return (
    <Section title={t('alerts.history.sentAt', { time: formatUtcDateTime(sentAt) })}>
      <NewsCard item={item} />
    </Section>
  );
}

export function AlertHistoryScreen({ navigation }: RootScreenProps<'AlertHistory'>) {
  const { t } = useTranslation();
  const { data: alerts, error, refetch } = useAlertHistory();
  const isOn = useAlertSettingsStore((state) => state.status === 'on');

  function renderPlaceholder() {
    if (!alerts)
      return error ? <ErrorState error={error} onRetry={refetch} /> : <NewsListSkeleton />;
    return (
      <EmptyState
        icon="notifications-outline"
        title={t('alerts.history.empty.title')}
        message={t(isOn ? 'alerts.history.empty.on' : 'alerts.history.empty.off')}
        action={{
          label: t('alerts.history.empty.action'),
          onPress: () => navigation.popTo('Alerts'),
        }}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('alerts.history.title')} subtitle={t('alerts.history.subtitle')} />
      <ScreenList
        data={alerts}
        keyExtractor={(alert) => alert.item.id}
        renderItem={({ item: alert }) => <SentAlertRow {...alert} />}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
      />
    </Screen>
  );
}
