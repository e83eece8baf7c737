import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stream } from '@/api/streams';
import { ErrorState } from '@/components/feedback/ErrorState';
import type { RootScreenProps } from '@/navigation/types';
import { ThemeOverrideContext } from '@/theme';
import { playerColors } from '@/theme/playerColors';

import { useStreams } from '../useStreams';
import { BufferingIndicator } from './BufferingIndicator';
import { CloseButton } from './CloseButton';
import { Player } from './Player';
import { PlayerBar } from './PlayerBar';
import { PlayerMessage } from './PlayerMessage';

interface MissingStreamProps {
  streamsQuery: UseQueryResult<Stream[]>;
  onBrowse: () => void;
}

function MissingStream({ streamsQuery, onBrowse }: MissingStreamProps) {
  const { t } = useTranslation();

  if (streamsQuery.isFetching) return <BufferingIndicator />;
  if (streamsQuery.isError) {
    return <ErrorState error={streamsQuery.error} onRetry={streamsQuery.refetch} />;
  }
  return (
    <PlayerMessage
      icon="videocam-off-outline"
      title={t('broadcast.unavailable')}
      message={t('broadcast.player.removedMessage')}
      action={{ label: t('broadcast.player.browse'), onPress: onBrowse }}
    />
  );
}

export function PlayerScreen({ navigation, route }: RootScreenProps<'Player'>) {
  const isFocused = useIsFocused();
  const streamsQuery = useStreams();
  const streams = streamsQuery.data ?? [];
  const stream = streams.find(({ id }) => id === route.params.streamId);

  return (
    <ThemeOverrideContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>
        {stream ? (
          <Player
            stream={stream}
            streams={streams}
            onSelectStream={(streamId) => navigation.setParams({ streamId })}
          />
        ) : (
          <>
            <MissingStream
              streamsQuery={streamsQuery}
              onBrowse={() => navigation.popTo('Tabs', { screen: 'Broadcast' })}
            />
            <PlayerBar edge="top">
              <CloseButton />
            </PlayerBar>
          </>
        )}
      </View>
    </ThemeOverrideContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: playerColors.background },
});
