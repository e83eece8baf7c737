import { useTranslation } from 'react-i18next';

import type { Stream, StreamKind } from '@/api/streams';
import { IconButton } from '@/components/buttons/IconButton';
import { TabHeader } from '@/components/layout/TabHeader';
import { useIsOffline } from '@/stores/connectionStore';

interface BroadcastHeaderProps {
  kind: StreamKind;
  /** All streams of `kind`. */
  streams: Stream[];
  onSearch: () => void;
}

export function BroadcastHeader({ kind, streams, onSearch }: BroadcastHeaderProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const count = streams.length;
  const liveCount = streams.filter((stream) => stream.status === 'live').length;
  const onlineSubtitle =
    count > 0 ? t(`broadcast.liveCount.${kind}`, { liveCount, count }) : t('broadcast.subtitle');

  return (
    <TabHeader
      title={t('common.tabs.Broadcast')}
      subtitle={isOffline ? t('broadcast.offlineSubtitle') : onlineSubtitle}
      isLive={!isOffline && liveCount > 0}
    >
      <IconButton icon="search" accessibilityLabel={t('broadcast.search')} onPress={onSearch} />
    </TabHeader>
  );
}
