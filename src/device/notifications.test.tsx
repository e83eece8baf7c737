import { act, screen, userEvent } from '@testing-library/react-native';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { advanceTime, ALERT_CONTENT } from '@dev/testing/alertFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { buildNewsItem } from '@dev/testing/newsFixtures';

import { deviceNotifications } from './notifications';

const ARTICLE_SUMMARY = 'Two berths are closed.';
const NOTIFICATION = { request: { content: ALERT_CONTENT } };
let mockLastResponse = null;

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  addPushTokenListener: () => ({ remove() {} }),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getDevicePushTokenAsync: async () => ({ data: '0a1b' }),
  getLastNotificationResponse: () => mockLastResponse,
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

async function launchApp() {
  const app = createTestApp({ notifications: deviceNotifications });
  app.server.setResponse(
    'GET /news/news-1',
    buildNewsItem({ id: 'news-1', summary: ARTICLE_SUMMARY }),
  );
  await app.launchAt('saved');
  await advanceTime();
  return app;
}

function emitEvent(addListener, event) {
  return act(async () => addListener.mock.lastCall[0](event));
}

test('the tap that cold-starts the app opens its article, at that launch only', async () => {
  mockLastResponse = { notification: NOTIFICATION };
  const app = await launchApp();
  expect(await screen.findByText(ARTICLE_SUMMARY)).toBeOnTheScreen();

  await app.launchAt('saved');
  await advanceTime();
  expect(screen.queryByText(ARTICLE_SUMMARY)).toBeNull();
});

test('a tap while the app is running opens the article', async () => {
  await launchApp();
  await emitEvent(ExpoNotifications.addNotificationResponseReceivedListener, {
    notification: NOTIFICATION,
  });
  expect(await screen.findByText(ARTICLE_SUMMARY)).toBeOnTheScreen();
});

test('a foreground alert is a flash message that opens the article', async () => {
  await launchApp();
  await emitEvent(ExpoNotifications.addNotificationReceivedListener, NOTIFICATION);
  await userEvent.press(await screen.findByText('Strike hits port'));
  expect(await screen.findByText(ARTICLE_SUMMARY)).toBeOnTheScreen();
});

test('a foreground alert shows no system banner', async () => {
  deviceNotifications.subscribeToArrivals(jest.fn());
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: false });
});

test('a notification without a newsId is ignored', async () => {
  await launchApp();
  const content = { ...ALERT_CONTENT, data: {} };
  await emitEvent(ExpoNotifications.addNotificationReceivedListener, { request: { content } });
  await advanceTime();
  expect(screen.queryByText('Strike hits port')).toBeNull();
});

test.each([
  ['development', 'apns_sandbox'],
  ['production', 'apns'],
  [null, 'apns'],
])('the iOS environment %s selects %s, and Android uses fcm', async (environment, iosProvider) => {
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(environment);
  expect(await deviceNotifications.getPushToken()).toEqual({
    provider: Platform.select({ ios: iosProvider, android: 'fcm' }),
    token: '0a1b',
  });
});

test.each(['requestPermission', 'getPushToken'])(
  '%s creates the channels on Android',
  async (method) => {
    ExpoNotifications.setNotificationChannelAsync.mockClear();

    await deviceNotifications[method]();
    const channelIds = ExpoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.select({ ios: [], android: ['critical', 'high'] }));
  },
);
