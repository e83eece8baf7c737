import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { AppWebViewProps } from '@/device/webView.types';

// react-native-webview defines this object in every page.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
</script>`;

export function IframeWebView({
  ref,
  source,
  style,
  accessibilityLabel,
  onLoad,
  onError,
  onMessage,
}: AppWebViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const uri = 'uri' in source ? source.uri : undefined;
  const html =
    'html' in source ? source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`) : undefined;

  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source !== iframeRef.current?.contentWindow) return;
      onMessage?.({ nativeEvent: { data: event.data } });
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  // An iframe has no error event, so a request of our own detects a network failure.
  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (uri) fetch(uri, { mode: 'no-cors' }).catch(() => reportError());
  }, [uri]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={iframeRef}
        title={accessibilityLabel}
        src={uri}
        srcDoc={html}
        sandbox={uri && 'allow-scripts allow-same-origin'}
        allow="autoplay"
        onLoad={onLoad}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
