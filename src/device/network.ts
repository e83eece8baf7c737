import { addEventListener, configure } from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

import type { Network } from './network.types';
import { openWebSocket } from './openWebSocket';

export function createDeviceNetwork(): Network {
  // NetInfo's reachability probe contacts a third party. Our own requests measure reachability.
  configure({ reachabilityShouldRun: () => false });

  return {
    httpAdapter: getAdapter('xhr'),
    openSocket: openWebSocket,
    subscribeToConnectivity: (listener) =>
      addEventListener((state) => listener(state.isConnected !== false)),
  };
}
