import type { Ref } from 'react';
import { WebView } from 'react-native-webview';

import type { AppWebViewProps } from './webView.types';

export function DeviceWebView({ ref, ...props }: AppWebViewProps) {
  return <WebView ref={ref as Ref<WebView>} {...props} />;
}
