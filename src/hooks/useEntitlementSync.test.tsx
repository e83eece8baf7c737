import { act, fireEvent, screen } from '@testing-library/react-native';

import { useEntitlementStore } from '@/stores/entitlementStore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { grantPro, revokePro } from '@dev/testing/billingFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { ErrorResponse } from '@dev/testing/FakeServer';

const PRO_STATUS = 'Watchfloor Pro';
const UNKNOWN_STATUS = 'Plan not checked';

async function launchAsPro(overrides) {
  const app = createTestApp();
  grantPro(app, overrides);
  await app.launchAt('settings');
  await screen.findByText(PRO_STATUS);
  return app;
}

async function relaunchOffline(app, clockChangeMs) {
  await act(async () => app.server.setOnline(false));
  jest.setSystemTime(Date.now() + clockChangeMs);
  await app.launchAt('settings');
}

async function advanceMinutes(minuteCount, { isClockFrozen = false } = {}) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    if (isClockFrozen) jest.setSystemTime(Date.now() - MINUTE_MS);
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  }
}

test('the gate stays closed when the entitlement request fails', async () => {
  const app = createTestApp();
  app.server.setResponse('GET /billing/entitlement', new ErrorResponse(500, 'internal_error'));
  await app.launchAt('settings');
  expect(screen.getByText(UNKNOWN_STATUS)).toBeOnTheScreen();
});

test.each([
  [23, PRO_STATUS],
  [24, UNKNOWN_STATUS],
  [-1, UNKNOWN_STATUS],
])('an offline launch %d hours after the last check shows "%s"', async (hours, expectedStatus) => {
  await relaunchOffline(await launchAsPro(), hours * HOUR_MS);
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('offline, Pro ends with the paid period', async () => {
  await relaunchOffline(await launchAsPro({ expiresAt: '2027-01-09T14:00:00Z' }), 2 * HOUR_MS);
  expect(screen.getByText(UNKNOWN_STATUS)).toBeOnTheScreen();
});

test('setting the clock back does not revive an ended lease', async () => {
  const app = await launchAsPro();
  await relaunchOffline(app, 25 * HOUR_MS);
  await relaunchOffline(app, -24 * HOUR_MS);
  expect(screen.getByText(UNKNOWN_STATUS)).toBeOnTheScreen();
});

test.each([false, true])(
  'the lease ends while the app stays open (isClockFrozen=%s)',
  async (isClockFrozen) => {
    await relaunchOffline(await launchAsPro(), DAY_MS - 3 * MINUTE_MS);
    expect(screen.getByText(PRO_STATUS)).toBeOnTheScreen();
    await advanceMinutes(3, { isClockFrozen });
    expect(screen.getByText(UNKNOWN_STATUS)).toBeOnTheScreen();
  },
);

test('a renewal is fetched when the paid period ends', async () => {
  grantPro(await launchAsPro({ expiresAt: '2027-01-09T12:01:00Z' }));
  await advanceMinutes(1);
  expect(screen.getByText('Yearly plan · Renews 9 Jan 2028')).toBeOnTheScreen();
});

test('a pro_required response rechecks the entitlement', async () => {
  const app = await launchAsPro();
  revokePro(app);
  app.server.setResponse('GET /sources', new ErrorResponse(403, 'pro_required'));
  fireEvent.press(screen.getByRole('button', { name: /^Data sources/ }));
  await screen.findByText('Could not load');
  expect(useEntitlementStore.getState().entitlement.pro).toBe(false);
});
