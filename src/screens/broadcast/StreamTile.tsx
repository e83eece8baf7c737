import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Stream } from '@/api/streams';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOffline } from '@/stores/connectionStore';
import { joinSentences } from '@/utils/text';

import { gridStyles } from './gridStyles';
import { describeStream } from './streamText';
import { StreamThumbnail } from './StreamThumbnail';

interface StreamTileProps {
  stream: Stream;
  localTime: string | null;
}

export const StreamTile = memo(function StreamTile({ stream, localTime }: StreamTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { title, subtitle } = describeStream(stream);
  const isLive = stream.status === 'live';

  return (
    <Touchable
      accessibilityLabel={joinSentences(
        title,
        subtitle,
        stream.ownership === 'state' && t('common.stateMedia'),
        localTime,
        !isOffline && t(isLive ? 'broadcast.status.live' : 'broadcast.unavailable'),
      )}
      disabled={isOffline}
      onPress={() => navigation.navigate('Player', { streamId: stream.id })}
      style={gridStyles.cell}
    >
      <Card isPadded={false} style={gridStyles.card}>
        <StreamThumbnail stream={stream} localTime={localTime} isStatusKnown={!isOffline} />
        <View style={gridStyles.caption}>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {subtitle}
          </Text>
          {!isLive && (
            <Text variant="caption" weight="medium" color="textSecondary">
              {t('broadcast.unavailable')}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
});
