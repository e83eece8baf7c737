import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import type { Database } from '@/database/database';
import type { AppDependencies } from '@/dependencies';
import { DeviceWebView } from '@/device/DeviceWebView';
import { deviceMapPrimitives } from '@/device/mapPrimitives';

import { createTestStore, revokePro } from './billingFixtures';
import { FakeServer } from './FakeServer';
import { openTestDatabase } from './openTestDatabase';
import { resetStores } from './resettableZustand';
import { FakeNotifications } from '../fakes/notifications/FakeNotifications';

function createTestDependencies(
  server: FakeServer,
): Omit<AppDependencies, 'notifications' | 'storeBilling'> {
  const databases: Record<string, Promise<Database>> = {};
  const secrets = new Map<string, string>();

  return {
    apiUrl: 'https://api.test',
    network: server,
    openDatabase: (name) => (databases[name] ??= openTestDatabase()),
    orientation: { setMode: jest.fn() },
    secureStore: {
      getItemAsync: async (key) => secrets.get(key) ?? null,
      setItemAsync: async (key, value) => void secrets.set(key, value),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
    },
    mapPrimitives: deviceMapPrimitives,
    tileStore: { prepareTiles: async (themeName) => `file:///tiles/${themeName}/{z}-{x}-{y}.png` },
    WebView: DeviceWebView,
  };
}

/** One install of the whole app. Its databases and secure store outlive each launch. */
export function createTestApp(overrides: Partial<AppDependencies> = {}) {
  const server = new FakeServer();
  revokePro({ server });
  server.setResponse('PUT /alerts/preferences', null);
  server.setResponse('PUT /alerts/token', null);
  const notifications = new FakeNotifications();
  const store = createTestStore();
  const dependencies = {
    ...createTestDependencies(server),
    notifications,
    storeBilling: store,
    ...overrides,
  };
  let unmountApp: (() => void) | undefined;

  /** Starts the app from a deep link to `path`. A second call is a cold restart. */
  async function launchAt(path: string) {
    unmountApp?.();
    resetStores();
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`watchfloor://${path}`);
    unmountApp = render(<App dependencies={dependencies} />).unmount;
    await screen.findAllByRole(/button|tab/);
  }

  return { server, notifications, store, dependencies, launchAt };
}

export type TestApp = ReturnType<typeof createTestApp>;
