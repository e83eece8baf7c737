import type { JSXElementConstructor, Ref } from 'react';
import type { WebViewProps } from 'react-native-webview';

export interface WebViewHandle {
  postMessage(message: string): void;
}

/** The props of react-native-webview that the app uses. */
export interface AppWebViewProps extends Pick<
  WebViewProps,
  | 'accessibilityLabel'
  | 'allowsBackForwardNavigationGestures'
  | 'allowsInlineMediaPlayback'
  | 'mediaPlaybackRequiresUserAction'
  | 'scrollEnabled'
  | 'style'
> {
  ref?: Ref<WebViewHandle>;
  source: { uri: string } | { html: string };
  onLoad?: () => void;
  onError?: () => void;
  onNavigationStateChange?: (state: { url: string }) => void;
  onMessage?: (event: { nativeEvent: { data: string } }) => void;
}

export type AppWebView = JSXElementConstructor<AppWebViewProps>;
