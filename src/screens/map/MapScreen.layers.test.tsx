import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CACHE_DATABASE_NAME } from '@/database/migrations';
import freeFeatures from '@assets/map/free-features.json';
import { grantPro, revokePro } from '@dev/testing/billingFixtures';
import { ErrorResponse } from '@dev/testing/FakeServer';
import { buildBase, buildBundle, buildCyberActor, buildQuake } from '@dev/testing/featureFixtures';
import { createMapApp, launchMap } from '@dev/testing/mapApp';

const BASE = buildBase('Al Udeid', [30, 10]);
const BASE_LABEL = 'Air base. Al Udeid';
const ACTOR = buildCyberActor('OilRig');
const ACTOR_LABEL = 'Cyber threat actor. OilRig';

afterEach(() => jest.setSystemTime(new Date('2027-01-09T12:00:00Z')));

async function refreshEntitlement(app) {
  await act(async () => app.server.announceChange('entitlement'));
}

test('a first launch without a connection shows the built-in layers', async () => {
  const app = createMapApp([]);
  app.server.setOnline(false);

  await launchMap(app);

  expect(await screen.findByLabelText('Maritime chokepoint. Strait of Hormuz')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing cached data')).toBeOnTheScreen();
});

test('the check sends the built-in version, and a 304 keeps that bundle', async () => {
  const app = createMapApp([]);
  app.server.setResponse('GET /features', new ErrorResponse(304, 'not_modified'));

  await launchMap(app);

  expect(await screen.findByLabelText('Maritime chokepoint. Strait of Hormuz')).toBeOnTheScreen();
  const [request] = app.server.listRequests('GET /features');
  expect(request.headers['If-None-Match']).toBe(`W/"${freeFeatures.version}"`);
});

test.each([
  ['2027-01-10T11:00:00Z', 1],
  ['2027-01-10T13:00:00Z', 2],
])(
  'the bundle is checked daily: a restart at %s makes it %d checks',
  async (time, expectedCount) => {
    const app = createMapApp([BASE]);
    await launchMap(app);
    await screen.findByLabelText(BASE_LABEL);

    jest.setSystemTime(new Date(time));
    await launchMap(app);

    await screen.findByLabelText(BASE_LABEL);
    expect(app.server.listRequests('GET /features')).toHaveLength(expectedCount);
  },
);

test('a hidden layer stays hidden after a restart', async () => {
  const app = createMapApp([BASE, ACTOR]);
  await launchMap(app);
  await screen.findByLabelText(BASE_LABEL);
  fireEvent.press(screen.getByLabelText('Layers'));
  fireEvent.press(await screen.findByLabelText('Military bases'));

  await launchMap(app);

  await screen.findByLabelText(ACTOR_LABEL);
  expect(screen.queryByLabelText(BASE_LABEL)).toBeNull();
});

test('a locked layer shows its count and opens the paywall', async () => {
  await launchMap(createMapApp([BASE]));
  await screen.findByLabelText(BASE_LABEL);
  fireEvent.press(screen.getByLabelText('Layers'));
  const row = await screen.findByLabelText('Subsea cables, locked. Unlock with Pro');
  expect(row).toHaveTextContent(/118/);

  fireEvent.press(row);

  expect(await screen.findByText(/^Subscribe for/)).toBeOnTheScreen();
});

test('the Pro layers load as soon as the install becomes Pro', async () => {
  const app = createMapApp([BASE]);
  await launchMap(app);
  await screen.findByLabelText(BASE_LABEL);

  grantPro(app);
  app.server.setResponse('GET /features', buildBundle([BASE, ACTOR], 'v2'));
  await refreshEntitlement(app);

  expect(await screen.findByLabelText(ACTOR_LABEL)).toBeOnTheScreen();
});

test('the Pro layers are cached for an offline start', async () => {
  const app = createMapApp([ACTOR]);
  await launchMap(app);
  await screen.findByLabelText(ACTOR_LABEL);

  act(() => app.server.setOnline(false));
  await launchMap(app);

  expect(await screen.findByLabelText(ACTOR_LABEL)).toBeOnTheScreen();
});

test('the Pro layers leave the map and the cache when Pro ends', async () => {
  const app = createMapApp([BASE, ACTOR]);
  await launchMap(app);
  await screen.findByLabelText(ACTOR_LABEL);

  revokePro(app);
  await refreshEntitlement(app);

  await waitFor(() => expect(screen.queryAllByLabelText(ACTOR_LABEL)).toHaveLength(0));
  const cache = await app.dependencies.openDatabase(CACHE_DATABASE_NAME);
  const rows = await cache.getAllAsync('SELECT data FROM cached_queries WHERE query_hash = ?', [
    '["features","bundle"]',
  ]);
  expect(JSON.parse(rows[0].data).features).toEqual([BASE]);
});

test('offline, cached quakes are shown until they are 7 days old', async () => {
  const app = createMapApp([]);
  const items = [
    buildQuake('Recent'),
    buildQuake('Expiring', { magnitude: 7, occurredAt: '2027-01-03T00:00:00Z' }),
  ];
  app.server.setResponse('GET /quakes', { items });
  await launchMap(app);
  await screen.findByLabelText('Earthquake. Expiring');

  act(() => app.server.setOnline(false));
  jest.setSystemTime(new Date('2027-01-10T01:00:00Z'));
  await launchMap(app);

  expect(await screen.findByLabelText('Earthquake. Recent')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Earthquake. Expiring')).toBeNull();
});

test('quakes refresh every 10 minutes', async () => {
  const app = createMapApp([]);
  app.server.setResponse('GET /quakes', { items: [] });
  await launchMap(app);

  await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

  expect(app.server.listRequests('GET /quakes')).toHaveLength(2);
});
