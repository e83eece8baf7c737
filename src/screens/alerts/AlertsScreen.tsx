import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Section } from '@/components/layout/Section';
import { StackHeader } from '@/components/layout/StackHeader';
import { RowGroup } from '@/components/rows/RowGroup';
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
