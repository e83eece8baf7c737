import type { PushToken } from '@/api/alerts';
import type {
  NotificationContent,
  NotificationListener,
  Notifications,
} from '@/device/notifications.types';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Stands in for the phone's notification system. The caller scripts its results and events. */
export class FakeNotifications implements Notifications {
  isPermissionGranted = true;
  private token = 'token-1';
  private readonly tokenListeners = new Set<(token: string) => void>();
  private readonly arrivalListeners = new Set<NotificationListener>();
  private readonly tapListeners = new Set<NotificationListener>();

  async hasPermission() {
    return this.isPermissionGranted;
  }

  requestPermission() {
    return this.hasPermission();
  }

  async getPushToken(): Promise<PushToken> {
    this.emitToken(this.token);
    return { provider: 'fcm', token: this.token };
  }

  subscribeToToken(listener: (token: string) => void) {
    return addListener(this.tokenListeners, listener);
  }

  subscribeToArrivals(listener: NotificationListener) {
    return addListener(this.arrivalListeners, listener);
  }

  subscribeToTaps(listener: NotificationListener) {
    return addListener(this.tapListeners, listener);
  }

  emitToken(token: string) {
    this.token = token;
    for (const listener of this.tokenListeners) listener(token);
  }

  emitArrival(content: NotificationContent) {
    for (const listener of this.arrivalListeners) listener(content);
  }

  emitTap(content: NotificationContent) {
    for (const listener of this.tapListeners) listener(content);
  }
}
