import type { Database } from '@/database/database';
import type { MapPrimitives } from '@/device/mapPrimitives.types';
import type { Network } from '@/device/network.types';
import type { Notifications } from '@/device/notifications.types';
import type { Orientation } from '@/device/orientation.types';
import type { Sharing } from '@/device/sharing.types';
import type { TileStore } from '@/device/tileStore.types';
import type { AppWebView } from '@/device/webView.types';
import { createRequiredContext } from '@/utils/createRequiredContext';

import type { StoreBilling } from '../modules/store-billing';

export interface SecureStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
}

/** Everything that the app needs from the device. An entry point builds it. */
export interface AppDependencies {
  apiUrl: string;
  network: Network;
  notifications: Notifications;
  openDatabase(name: string): Promise<Database>;
  orientation: Orientation;
  secureStore: SecureStore;
  sharing: Sharing;
  storeBilling: StoreBilling;
  mapPrimitives: MapPrimitives;
  tileStore: TileStore;
  WebView: AppWebView;
}

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');
