import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as secureStore from 'expo-secure-store';

import { App } from '@/App';
import type { AppDependencies } from '@/dependencies';
import { createDeviceDependencies } from '@/device/createDeviceDependencies';

import { FakeStore } from '../fakes/store/FakeStore';
import { getDevPorts } from '../ports';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
const ports = getDevPorts(Number(metroUrl.port));

const dependencies: AppDependencies = {
  ...createDeviceDependencies(`http://${metroUrl.hostname}:${ports.api}`),
  storeBilling: new FakeStore(secureStore, () => 'success'),
};

registerRootComponent(() => <App dependencies={dependencies} />);
