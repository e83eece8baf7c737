import type { PushToken } from '@/api/alerts';

export interface NotificationContent {
  title: string | null;
  body: string | null;
  data?: unknown;
}

export type NotificationListener = (content: NotificationContent) => void;

/** Each `subscribeTo` method returns the function that unsubscribes. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  getPushToken(): Promise<PushToken>;
  /** `getPushToken` can also trigger `listener`, with an unchanged token. */
  subscribeToToken(listener: (token: string) => void): () => void;
  /** Reports notifications that arrive while the app is in the foreground. */
  subscribeToArrivals(listener: NotificationListener): () => void;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: NotificationListener): () => void;
}
