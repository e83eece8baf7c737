import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOffline } from '@/stores/connectionStore';

import { StreamStatusBadge } from '../StreamStatusBadge';
import { CloseButton } from './CloseButton';
import { Playback } from './Playback';
import { PlayerBar } from './PlayerBar';
import { PlayerButtons, type StreamSelection } from './PlayerButtons';
import { PlayerMessage } from './PlayerMessage';
import { StreamDetails } from './StreamDetails';
import { useControlsVisibility } from './useControlsVisibility';
import { usePlayerOrientation } from './usePlayerOrientation';

/** The video and the controls over it. */
export function Player(selection: StreamSelection) {
  const { stream } = selection;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const [isMuted, setIsMuted] = useState(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const { isLandscape, rotateScreen } = usePlayerOrientation();
  // In portrait the controls do not cover the picture, so they stay.
  const canHideControls = isLandscape && isPlaying;
  const { areControlsVisible, toggleControls } = useControlsVisibility(canHideControls);

  const buttons = (
    <PlayerButtons
      {...selection}
      isMuted={isMuted}
      isLandscape={isLandscape}
      onToggleMute={() => setIsMuted(!isMuted)}
      onRotate={rotateScreen}
    />
  );

  return (
    <>
      {isFocused && isLandscape && <StatusBar hidden />}
      {isFocused && isAppActive && !isOffline && (
        <Playback
          key={stream.hlsUrl}
          stream={stream}
          isMuted={isMuted}
          onPlayingChange={setIsPlaying}
        />
      )}
      {isOffline && (
        <PlayerMessage
          icon="cloud-offline-outline"
          iconColor="medium"
          title={t('broadcast.player.offlineTitle')}
          message={t('broadcast.player.offlineMessage')}
        />
      )}
      {canHideControls && (
        <Touchable
          accessibilityLabel={t(
            `broadcast.player.${areControlsVisible ? 'hideControls' : 'showControls'}`,
          )}
          onPress={toggleControls}
          style={StyleSheet.absoluteFill}
        />
      )}
      {areControlsVisible && (
        <PlayerBar edge="top">
          <CloseButton />
          <StreamDetails stream={stream} maxLineCount={isLandscape ? 1 : 2} />
          {isPlaying && <StreamStatusBadge status="live" />}
          {isLandscape && buttons}
        </PlayerBar>
      )}
      {!isLandscape && <PlayerBar edge="bottom">{buttons}</PlayerBar>}
    </>
  );
}
