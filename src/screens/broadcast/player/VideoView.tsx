import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '@/dependencies';
import type { WebViewHandle } from '@/device/webView.types';
import { playerColors } from '@/theme/playerColors';

import { PAGE_EVENTS, PLAYER_PAGE, type PlayerSettings } from './playerPage';

const STALL_TIMEOUT_MS = 20_000;

export type PlaybackStatus = 'buffering' | 'playing' | 'paused' | 'unavailable';

interface VideoViewProps extends PlayerSettings {
  /** Must keep its identity between renders: a new function restarts the stall timeout. */
  onStatusChange: (status: PlaybackStatus) => void;
}

/** Plays `url` for as long as it is mounted. */
export function VideoView({ url, isMuted, onStatusChange }: VideoViewProps) {
  const { WebView } = useDependencies();
  const webViewRef = useRef<WebViewHandle>(null);
  const stallTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const sendSettings = useCallback(() => {
    webViewRef.current?.postMessage(JSON.stringify({ url, isMuted } satisfies PlayerSettings));
  }, [url, isMuted]);

  // The timer runs outside the page, so that it also detects a WebView whose process has ended.
  const restartStallTimer = useCallback(() => {
    clearTimeout(stallTimerRef.current);
    stallTimerRef.current = setTimeout(() => onStatusChange('unavailable'), STALL_TIMEOUT_MS);
  }, [onStatusChange]);

  // A WebView may let the screen sleep during a silent video.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(sendSettings, [sendSettings]);

  useEffect(() => {
    restartStallTimer();
    return () => clearTimeout(stallTimerRef.current);
  }, [restartStallTimer]);

  function handlePageEvent(name: string): void {
    switch (name) {
      case PAGE_EVENTS.ready:
        return sendSettings();
      case PAGE_EVENTS.progress:
        restartStallTimer();
        return onStatusChange('playing');
      case PAGE_EVENTS.waiting:
        return onStatusChange('buffering');
      case PAGE_EVENTS.paused:
        return onStatusChange('paused');
      case PAGE_EVENTS.failed:
        return onStatusChange('unavailable');
    }
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <WebView
        ref={webViewRef}
        source={PLAYER_PAGE}
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        scrollEnabled={false}
        onMessage={({ nativeEvent }) => handlePageEvent(nativeEvent.data)}
        onError={() => onStatusChange('unavailable')}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  webView: { backgroundColor: playerColors.background },
});
