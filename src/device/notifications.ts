import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { PushToken } from '@/api/alerts';

import type { NotificationListener, Notifications } from './notifications.types';

// The server sends an alert's threat level as its channelId.
const ANDROID_CHANNEL_IDS = ['critical', 'high'] as const;

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channelId of ANDROID_CHANNEL_IDS) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name: t(`alerts.channels.${channelId}`),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

async function hasPermission(): Promise<boolean> {
  return (await ExpoNotifications.getPermissionsAsync()).granted;
}

async function requestPermission(): Promise<boolean> {
  // Android 13 and later show the prompt only once a channel exists.
  await createAndroidChannels();
  return (await ExpoNotifications.requestPermissionsAsync()).granted;
}

async function getPushToken(): Promise<PushToken> {
  // A restored backup turns alerts on without a call to requestPermission.
  await createAndroidChannels();
  const token: string = (await ExpoNotifications.getDevicePushTokenAsync()).data;
  if (Platform.OS === 'android') return { provider: 'fcm', token };
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { provider: environment === 'development' ? 'apns_sandbox' : 'apns', token };
}

function subscribeToToken(listener: (token: string) => void): () => void {
  const subscription = ExpoNotifications.addPushTokenListener(({ data }) => listener(data));
  return () => subscription.remove();
}

function subscribeToArrivals(listener: NotificationListener): () => void {
  // The listener shows a flash message, so a system banner would be a duplicate.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  const subscription = ExpoNotifications.addNotificationReceivedListener(({ request }) =>
    listener(request.content),
  );
  return () => subscription.remove();
}

function subscribeToTaps(listener: NotificationListener): () => void {
  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    listener(notification.request.content);
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const deviceNotifications: Notifications = {
  hasPermission,
  requestPermission,
  getPushToken,
  subscribeToToken,
  subscribeToArrivals,
  subscribeToTaps,
};
