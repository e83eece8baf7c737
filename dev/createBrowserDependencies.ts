import { openDatabaseAsync } from 'expo-sqlite';

import type { AppDependencies } from '@/dependencies';

import { browserNetwork } from './fakes/browserNetwork';
import { browserOrientation } from './fakes/browserOrientation';
import { browserSecureStore } from './fakes/browserSecureStore';
import { browserSharing } from './fakes/browserSharing';
import { IframeWebView } from './fakes/IframeWebView';
import { createBrowserTileStore, leafletMapPrimitives } from './fakes/map';
import { browserNotifications } from './fakes/notifications/browserNotifications';
import { browserStore } from './fakes/store/browserStore';
import { API_URL } from './preview/serverUrls';
import { waitForStorage } from './preview/waitForStorage';

export function createBrowserDependencies(): AppDependencies {
  const storagePromise = waitForStorage();

  return {
    apiUrl: API_URL,
    network: browserNetwork,
    notifications: browserNotifications,
    openDatabase: (name) => storagePromise.then(() => openDatabaseAsync(name)),
    orientation: browserOrientation,
    secureStore: browserSecureStore,
    sharing: browserSharing,
    storeBilling: browserStore,
    mapPrimitives: leafletMapPrimitives,
    tileStore: createBrowserTileStore(),
    WebView: IframeWebView,
  };
}
