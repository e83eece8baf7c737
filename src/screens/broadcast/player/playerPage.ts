import { playerColors } from '@/theme/playerColors';

/** What the app sends to the page, as JSON. */
export interface PlayerSettings {
  url: string;
  isMuted: boolean;
}

/** What the page sends to the app. `progress` repeats for as long as the video's time advances. */
export const PAGE_EVENTS = {
  ready: 'ready',
  progress: 'progress',
  waiting: 'waiting',
  paused: 'paused',
  failed: 'failed',
} as const;

/** A constant, so that no stream data can become markup or script. The URL arrives as a message. */
export const PLAYER_PAGE = {
  html: `<!doctype html>
<html>
<head>
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<style>
  body { margin: 0; background: ${playerColors.background}; }
  video { position: fixed; width: 100%; height: 100%; }
</style>
</head>
<body>
<!-- Without a poster, Android's WebView draws a grey play icon. -->
<video playsinline poster="data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7"></video>
<script>
  const video = document.querySelector('video');
  const sendEvent = (name) => window.ReactNativeWebView.postMessage(name);
  let previousTime = 0;

  function applySettings(event) {
    const { url, isMuted } = JSON.parse(event.data);
    video.muted = isMuted;
    if (video.getAttribute('src') === url) return;
    video.src = url;
    video.play().catch((error) => {
      if (error.name === 'NotAllowedError') sendEvent('${PAGE_EVENTS.paused}');
    });
  }

  video.addEventListener('timeupdate', () => {
    const isAdvancing = video.currentTime !== previousTime && video.readyState > video.HAVE_CURRENT_DATA;
    if (isAdvancing) sendEvent('${PAGE_EVENTS.progress}');
    previousTime = video.currentTime;
  });
  video.addEventListener('waiting', () => sendEvent('${PAGE_EVENTS.waiting}'));
  video.addEventListener('error', () => sendEvent('${PAGE_EVENTS.failed}'));
  video.addEventListener('ended', () => sendEvent('${PAGE_EVENTS.failed}'));
  // The system pauses for a call, or when headphones are disconnected.
  video.addEventListener('pause', () => {
    if (!video.ended && !video.error) sendEvent('${PAGE_EVENTS.paused}');
  });

  // iOS dispatches the app's messages on window, and Android on document.
  window.addEventListener('message', applySettings);
  document.addEventListener('message', applySettings);
  sendEvent('${PAGE_EVENTS.ready}');
</script>
</body>
</html>`,
};
