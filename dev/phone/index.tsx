import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as secureStore from 'expo-secure-store';

import { App } from '@/App';
import type { AppDependencies } from '@/dependencies';
import { createDeviceDependencies } from '@/device/createDeviceDependencies';

import { UpstreamNotifications } from '../fakes/notifications/UpstreamNotifications';
import { FakeStore } from '../fakes/store/FakeStore';
import { getDevPorts } from '../ports';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
const ports = getDevPorts(Number(metroUrl.port));
const upstreamUrl = `http://${metroUrl.hostname}:${ports.upstream}`;

const dependencies: AppDependencies = {
  ...createDeviceDependencies(`http://${metroUrl.hostname}:${ports.api}`),
  notifications: new UpstreamNotifications(upstreamUrl, secureStore, () => 'granted'),
  storeBilling: new FakeStore(secureStore, () => 'success'),
};

registerRootComponent(() => <App dependencies={dependencies} />);
