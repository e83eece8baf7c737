import { AxiosError, getAdapter } from 'axios';

import type { Network } from '@/device/network.types';
import { openWebSocket } from '@/device/openWebSocket';

import { createScenarioSetting } from '../scenario/scenarioSetting';

export const connectionSetting = createScenarioSetting('connection', ['online', 'offline']);

const xhrAdapter = getAdapter('xhr');

function isConnected(): boolean {
  return navigator.onLine && connectionSetting.getValue() === 'online';
}

export const browserNetwork: Network = {
  async httpAdapter(config) {
    if (!isConnected()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return xhrAdapter(config);
  },

  openSocket: openWebSocket,

  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    // The storage event reports a change that the scenario panel made.
    for (const eventName of ['online', 'offline', 'storage']) {
      window.addEventListener(eventName, () => listener(isConnected()), {
        signal: controller.signal,
      });
    }
    listener(isConnected());
    return () => controller.abort();
  },
};
