import { act, screen } from '@testing-library/react-native';

import { toggleWatchlistEntry } from '@/stores/watchlistStore';
import {
  advanceTime,
  getSentPreferences,
  launchWithAlertsOn,
  pressControl,
  returnFromBackground,
} from '@dev/testing/alertFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { ErrorResponse } from '@dev/testing/FakeServer';

const PREFERENCES_ROUTE = 'PUT /alerts/preferences';

test('preferences are sent at the first launch, and not again while alerts are off', async () => {
  const app = createTestApp();
  for (const path of ['settings', 'alerts']) {
    await app.launchAt(path);
    await advanceTime();
  }
  expect(app.server.listRequests(PREFERENCES_ROUTE)).toMatchObject([{ body: { enabled: false } }]);
});

test('an offline change survives a restart and is sent when the server is back', async () => {
  const app = await launchWithAlertsOn();
  await act(async () => app.server.setOnline(false));
  await pressControl('radio', /^All breaking/);
  await app.launchAt('alerts');
  expect(await screen.findByText(/^Waiting to sync/)).toBeOnTheScreen();

  await act(async () => app.server.setOnline(true));
  await advanceTime();

  expect(getSentPreferences(app)).toMatchObject({ threshold: 'all' });
  expect(screen.queryByText(/^Waiting to sync/)).toBeNull();
});

test('alerts turned on offline are registered when the server is back', async () => {
  const app = createTestApp();
  app.server.setOnline(false);
  await launchWithAlertsOn(app);
  await act(async () => app.server.setOnline(true));
  await advanceTime();
  expect(app.server.listRequests('PUT /alerts/token')).toHaveLength(1);
});

test('a server error is retried every 30 seconds', async () => {
  const app = createTestApp();
  app.server.setResponse(PREFERENCES_ROUTE, new ErrorResponse(500, 'internal_error'));
  await app.launchAt('alerts');
  await screen.findByText(/^Waiting to sync/);
  await advanceTime(85_000);
  expect(app.server.listRequests(PREFERENCES_ROUTE)).toHaveLength(3);
});

test('a change reverted during its request is sent after that request ends', async () => {
  const app = await launchWithAlertsOn();
  let finishRequest;
  app.server.setResponse(
    PREFERENCES_ROUTE,
    () => new Promise((resolve) => (finishRequest = resolve)),
  );
  await pressControl('radio', /^All breaking/);
  await pressControl('radio', /^Critical only/);
  expect(getSentPreferences(app)).toMatchObject({ threshold: 'all' });

  await act(async () => finishRequest(null));
  await advanceTime();

  expect(getSentPreferences(app)).toMatchObject({ threshold: 'critical' });
});

test('a watchlist change is sent only while alerts are limited to the watchlist', async () => {
  const app = await launchWithAlertsOn();
  await act(async () => toggleWatchlistEntry('countries', 'SD'));
  await advanceTime();
  expect(getSentPreferences(app).watchlist).toBeNull();

  await pressControl('switch', /^Only my watchlist/);
  await act(async () => toggleWatchlistEntry('keywords', 'Red Sea'));
  await advanceTime();

  expect(getSentPreferences(app).watchlist).toEqual({ countries: ['SD'], keywords: ['Red Sea'] });
});

test('a changed time zone is sent on return from the background', async () => {
  const app = await launchWithAlertsOn();
  await pressControl('switch', /^Quiet hours/);
  const resolvedOptions = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Asia/Tokyo' });
  await returnFromBackground();
  resolvedOptions.mockRestore();
  expect(getSentPreferences(app).quietHours.timeZone).toBe('Asia/Tokyo');
});

test('turning alerts on registers the token once', async () => {
  const app = await launchWithAlertsOn();

  expect(app.server.listRequests('PUT /alerts/token')).toHaveLength(1);
});

test('a refreshed token is registered once', async () => {
  const app = await launchWithAlertsOn();
  const requestCount = app.server.listRequests('PUT /alerts/token').length;
  await act(async () => app.notifications.emitToken('token-2'));
  await advanceTime();
  await returnFromBackground();
  expect(app.server.listRequests('PUT /alerts/token').slice(requestCount)).toMatchObject([
    { body: { provider: 'fcm', token: 'token-2' } },
  ]);
});

test('a failure to get the token is shown until a retry succeeds', async () => {
  const app = createTestApp();
  jest.spyOn(app.notifications, 'getPushToken').mockRejectedValueOnce(new Error('unavailable'));
  await launchWithAlertsOn(app);
  expect(screen.getByText(/could not be registered/)).toBeOnTheScreen();
  await advanceTime(80_000);
  expect(screen.queryByText(/could not be registered/)).toBeNull();
});
