import * as v from 'valibot';

import {
  type AlertPreferences,
  type PushToken,
  putAlertPreferences,
  putPushToken,
} from '@/api/alerts';
import type { ApiClient } from '@/api/client';
import type { NotificationListener, Notifications } from '@/device/notifications.types';

const AlertSchema = v.object({
  title: v.string(),
  body: v.string(),
  data: v.object({ newsId: v.string(), threat: v.string() }),
});

type AlertHandler = (alert: v.InferOutput<typeof AlertSchema>) => void;

function createAlertListener(handler: AlertHandler): NotificationListener {
  return (content) => {
    if (v.is(AlertSchema, content)) handler(content);
  };
}

export class PushService {
  constructor(
    private readonly notifications: Notifications,
    private readonly api: ApiClient,
  ) {}

  register(installId: string, token: PushToken): Promise<void> {
    return putPushToken(this.api, installId, token);
  }

  setPrefs(preferences: AlertPreferences): Promise<void> {
    return putAlertPreferences(this.api, preferences);
  }

  /** Calls `handler` for each alert that arrives in the foreground. The result unsubscribes. */
  onReceive(handler: AlertHandler): () => void {
    return this.notifications.subscribeToArrivals(createAlertListener(handler));
  }

  /** Calls `handler` for each tapped alert, also after a cold start. The result unsubscribes. */
  onTap(handler: AlertHandler): () => void {
    return this.notifications.subscribeToTaps(createAlertListener(handler));
  }
}
