import { fireEvent, screen } from '@testing-library/react-native';

import type { CatalogFeature } from '@/api/features';
import type { Position } from '@/utils/mercator';

import { grantPro } from './billingFixtures';
import { createTestApp, type TestApp } from './createTestApp';
import { buildBundle } from './featureFixtures';

/** The install is Pro when any of `features` is. */
export function createMapApp(features: CatalogFeature[]) {
  const app = createTestApp();
  if (features.some(({ proOnly }) => proOnly)) grantPro(app);
  app.server.setResponse('GET /features', buildBundle(features));
  return app;
}

/** Also sends the two native events without which the map mounts no marker or shape. */
export async function launchMap(app: TestApp, path = 'map') {
  await app.launchAt(path);
  const layout = { width: 390, height: 844 };
  fireEvent(screen.getByTestId('map-screen'), 'layout', { nativeEvent: { layout } });
  fireEvent(await screen.findByTestId('map-view'), 'mapReady');
}

export function tapMap([longitude, latitude]: Position) {
  const nativeEvent = { coordinate: { latitude, longitude } };
  fireEvent(screen.getByTestId('map-view'), 'press', { nativeEvent });
}
