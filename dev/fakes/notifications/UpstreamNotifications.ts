import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import type { PushToken } from '@/api/alerts';
import type { SecureStore } from '@/dependencies';
import type { NotificationContent } from '@/device/notifications.types';

import { FakeNotifications } from './FakeNotifications';

const TOKEN_KEY = 'devPushToken';
const POLL_INTERVAL_MS = 1000;

/** `tapped` grants the permission, and opens each push as a tap on the lock screen would. */
export const NOTIFICATION_SCENARIOS = ['granted', 'denied', 'tapped'] as const;

type NotificationScenario = (typeof NOTIFICATION_SCENARIOS)[number];

/** Emits the pushes that the development worker has sent to this device's token. */
export class UpstreamNotifications extends FakeNotifications {
  private tokenPromise?: Promise<string>;

  constructor(
    private readonly upstreamUrl: string,
    private readonly storage: SecureStore,
    private readonly getScenario: () => NotificationScenario,
  ) {
    super();
  }

  override async hasPermission() {
    return this.getScenario() !== 'denied';
  }

  override async getPushToken(): Promise<PushToken> {
    this.tokenPromise ??= this.startPolling();
    return { provider: 'fcm', token: await this.tokenPromise };
  }

  private async startPolling(): Promise<string> {
    const token = (await this.storage.getItemAsync(TOKEN_KEY)) ?? randomUUID();
    await this.storage.setItemAsync(TOKEN_KEY, token);
    setInterval(() => void this.emitRecordedPushes(token), POLL_INTERVAL_MS);
    return token;
  }

  private async emitRecordedPushes(token: string): Promise<void> {
    // While the upstream server is unreachable, its pushes wait for a later poll.
    const response = await axios
      .delete<NotificationContent[]>(`${this.upstreamUrl}/pushes/${token}`)
      .catch(() => null);
    for (const content of response?.data ?? []) {
      if (this.getScenario() === 'granted') this.emitArrival(content);
      if (this.getScenario() === 'tapped') this.emitTap(content);
    }
  }
}
