import type { Ref } from 'react';
import { WebView } from 'react-native-webview';

import type { AppWebViewProps } from './webView.types';

const WEB_URL_PATTERN = /^(https?|about|blob|data):/i;

export function DeviceWebView({ ref, ...props }: AppWebViewProps) {
  return (
    <WebView
      ref={ref as Ref<WebView>}
      // The library opens a URL outside `originWhitelist` in another app, even without a tap.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => WEB_URL_PATTERN.test(url)}
      // The view is blank after the system has terminated the page's process.
      onContentProcessDidTerminate={props.onError}
      onRenderProcessGone={props.onError}
      {...props}
    />
  );
}
