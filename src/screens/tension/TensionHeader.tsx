import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { TabHeader } from '@/components/layout/TabHeader';
import { useNow } from '@/hooks/useNow';
import { useIsOffline } from '@/stores/connectionStore';
import { formatTimeAgo, MINUTE_MS } from '@/utils/time';

import { useTensionOverview } from './tensionQueries';

const MAX_LIVE_AGE_MS = 10 * MINUTE_MS;

function TensionHeader(props: { subtitle: string; isLive?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabHeader title={t('common.tabs.Tension')} {...props}>
      <IconButton
        icon="settings-outline"
        accessibilityLabel={t('tension.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}

export function LockedHeader() {
  const { t } = useTranslation();
  return <TensionHeader subtitle={t('tension.locked.subtitle')} />;
}

export function StatusHeader() {
  const { t } = useTranslation();
  const updatedAt = useTensionOverview().data?.updatedAt;
  const isOffline = useIsOffline();
  const now = useNow();

  if (!updatedAt) return <TensionHeader subtitle={t('tension.subtitle')} />;
  return (
    <TensionHeader
      subtitle={t('tension.updated', { timeAgo: formatTimeAgo(updatedAt, now) })}
      isLive={!isOffline && now - Date.parse(updatedAt) < MAX_LIVE_AGE_MS}
    />
  );
}
