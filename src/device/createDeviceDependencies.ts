import * as secureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import type { AppDependencies } from '@/dependencies';

import { DeviceWebView } from './DeviceWebView';
import { deviceMapPrimitives } from './mapPrimitives';
import { createDeviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { deviceOrientation } from './orientation';
import { deviceSharing } from './sharing';
import { createDeviceTileStore } from './tileStore';
import { requireStoreBilling } from '../../modules/store-billing';

export function createDeviceDependencies(apiUrl: string): AppDependencies {
  return {
    apiUrl,
    network: createDeviceNetwork(),
    notifications: deviceNotifications,
    openDatabase: openDatabaseAsync,
    orientation: deviceOrientation,
    secureStore,
    sharing: deviceSharing,
    storeBilling: requireStoreBilling(),
    mapPrimitives: deviceMapPrimitives,
    tileStore: createDeviceTileStore(),
    WebView: DeviceWebView,
  };
}
