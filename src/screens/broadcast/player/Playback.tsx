import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stream } from '@/api/streams';

import { BufferingIndicator } from './BufferingIndicator';
import { PlayerMessage } from './PlayerMessage';
import { type PlaybackStatus, VideoView } from './VideoView';

interface PlaybackProps {
  stream: Stream;
  isMuted: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
}

/** The video of one stream, or the reason that there is none. */
export function Playback({ stream, isMuted, onPlayingChange }: PlaybackProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<PlaybackStatus>(
    stream.status === 'live' ? 'buffering' : 'unavailable',
  );
  const startPlayback = () => setStatus('buffering');

  useEffect(() => {
    onPlayingChange(status === 'playing');
    return () => onPlayingChange(false);
  }, [status, onPlayingChange]);

  // Retry ignores `stream.status`: a stream that is blocked for the server may play on the phone.
  if (status === 'unavailable') {
    return (
      <PlayerMessage
        icon="videocam-off-outline"
        title={t('broadcast.unavailable')}
        message={t('broadcast.player.unavailableMessage')}
        action={{ label: t('common.retry'), onPress: startPlayback }}
      />
    );
  }

  if (status === 'paused') {
    return (
      <PlayerMessage
        icon="pause"
        title={t('broadcast.player.pausedTitle')}
        message={t('broadcast.player.pausedMessage')}
        action={{ label: t('broadcast.player.play'), onPress: startPlayback }}
      />
    );
  }

  return (
    <>
      <VideoView url={stream.hlsUrl} isMuted={isMuted} onStatusChange={setStatus} />
      {status === 'buffering' && <BufferingIndicator />}
    </>
  );
}
