import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Section } from '@/components/layout/Section';
import { StackHeader } from '@/components/layout/StackHeader';
import { LinkRow } from '@/components/rows/LinkRow';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { WatchlistRow } from '@/components/rows/WatchlistRow';
import { Text } from '@/components/Text';
import type { RootScreenProps } from '@/navigation/types';
import { type Appearance, setAppearance, usePreferencesStore } from '@/stores/preferencesStore';

import { AlertsRow } from './AlertsRow';
import { SubscriptionStatus } from './SubscriptionStatus';

const APPEARANCES: Appearance[] = ['dark', 'light', 'system'];

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const appearance = usePreferencesStore((state) => state.appearance);

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScrollView>
        <Section title={t('settings.subscription.title')}>
          <SubscriptionStatus />
        </Section>

        <Section title={t('settings.following')}>
          <RowGroup>
            <AlertsRow onPress={() => navigation.navigate('Alerts')} />
            <WatchlistRow onPress={() => navigation.navigate('Watchlist')} />
          </RowGroup>
        </Section>

        <Section title={t('settings.appearance.title')}>
          <SegmentedControl
            segments={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            selectedValue={appearance}
            onChange={setAppearance}
          />
        </Section>

        <Section title={t('settings.data')}>
          <RowGroup>
            <LinkRow
              leading={<IconTile icon="server" />}
              title={t('dataSources.title')}
              subtitle={t('settings.dataSourcesHint')}
              onPress={() => navigation.navigate('DataSources')}
            />
            <LinkRow
              leading={<IconTile icon="analytics" />}
              title={t('ratings.title')}
              subtitle={t('settings.ratingsHint')}
              onPress={() => navigation.navigate('Ratings')}
            />
          </RowGroup>
          <Text variant="caption" color="textTertiary">
            {t('settings.dataNote')}
          </Text>
        </Section>

        <Section title={t('settings.about')}>
          <RowGroup>
            <LinkRow
              leading={<IconTile icon="shield-checkmark" />}
              title={t('legal.Privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <LinkRow
              leading={<IconTile icon="document-text" />}
              title={t('legal.Terms.title')}
              onPress={() => navigation.navigate('Terms')}
            />
            <Row
              leading={<IconTile icon="information-circle" />}
              title={t('settings.version')}
              trailing={<Text color="textSecondary">{Constants.expoConfig?.version}</Text>}
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
