import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { StackHeader } from '@/components/StackHeader';
import type { RootScreenProps } from '@/navigation/types';

import { PriorityRow } from './PriorityRow';
import { PushSwitch } from './PushSwitch';
import { QuietHoursGroup } from './QuietHoursGroup';
import { RegionSection } from './RegionSection';
import { SyncStatus } from './SyncStatus';
import { ThresholdSection } from './ThresholdSection';
import { WatchlistSection } from './WatchlistSection';

export function AlertsScreen({ navigation }: RootScreenProps<'Alerts'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('alerts.title')}>
        <IconButton
          icon="time-outline"
          accessibilityLabel={t('alerts.history.title')}
          onPress={() => navigation.navigate('AlertHistory')}
        />
      </StackHeader>
      <ScreenScrollView>
        <PushSwitch />
        <SyncStatus />
        <ThresholdSection />
        <RegionSection />
        <WatchlistSection onEdit={() => navigation.navigate('Watchlist')} />
        <Section title={t('alerts.delivery')}>
          <RowGroup>
            <PriorityRow onUpgrade={() => navigation.navigate('Paywall')} />
          </RowGroup>
          <QuietHoursGroup />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
