import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  getSentPreferences,
  launchWithAlertsOn,
  pressControl,
  returnFromBackground,
} from '@dev/testing/alertFixtures';
import { grantPro } from '@dev/testing/billingFixtures';
import { createTestApp } from '@dev/testing/createTestApp';

function getPushSwitch() {
  return screen.getByRole('switch', { name: /^Push alerts/ });
}

function launchWithDeniedPermission() {
  const app = createTestApp();
  app.notifications.isPermissionGranted = false;
  return launchWithAlertsOn(app);
}

test('the permission is first requested when the switch is turned on', async () => {
  const app = createTestApp();
  const requestPermission = jest.spyOn(app.notifications, 'requestPermission');
  await app.launchAt('settings');
  await pressControl('button', 'Alerts, Off');
  expect(requestPermission).not.toHaveBeenCalled();

  await pressControl('switch', /^Push alerts/);

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(getSentPreferences(app)).toEqual({
    enabled: true,
    threshold: 'critical',
    regions: ['middle_east', 'europe', 'asia', 'americas', 'africa'],
    priority: true,
    watchlist: null,
    quietHours: null,
  });
});

test('a denied permission reverts the switch and offers system settings', async () => {
  const app = await launchWithDeniedPermission();
  await pressControl('button', 'Open system settings');

  expect(getPushSwitch()).not.toBeChecked();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(app.server.listRequests('PUT /alerts/token')).toEqual([]);
});

test('granting the permission in system settings turns alerts on', async () => {
  const app = await launchWithDeniedPermission();
  app.notifications.isPermissionGranted = true;
  await returnFromBackground();
  expect(getPushSwitch()).toBeChecked();
});

test('a withdrawn permission turns alerts off, on the server too', async () => {
  const app = await launchWithAlertsOn();
  app.notifications.isPermissionGranted = false;
  await returnFromBackground();

  expect(getPushSwitch()).not.toBeChecked();
  expect(screen.getByText(/^Alerts are off/)).toBeOnTheScreen();
  expect(getSentPreferences(app)).toMatchObject({ enabled: false });
});

test('each threshold shows its 7-day count for the selected regions', async () => {
  const app = createTestApp();
  app.server.setResponse('POST /alerts/estimate', ({ body }) => ({
    critical: 1,
    all: body.regions.length,
  }));
  await app.launchAt('alerts');
  await pressControl('checkbox', 'Asia');

  expect(screen.getByLabelText('Critical only, 1 alert in the last 7 days')).toBeChecked();
  expect(screen.getByLabelText('All breaking, 4 alerts in the last 7 days')).not.toBeChecked();
});

test('deselecting every region shows a warning until Select all is pressed', async () => {
  const app = await launchWithAlertsOn();
  for (const name of ['Middle East', 'Europe', 'Asia', 'Americas', 'Africa']) {
    await pressControl('checkbox', name);
  }
  expect(screen.getByText(/^Choose at least one region/)).toBeOnTheScreen();

  await pressControl('button', 'Select all');

  expect(screen.queryByText(/^Choose at least one region/)).toBeNull();
  expect(getSentPreferences(app).regions).toHaveLength(5);
});

test('limiting alerts to an empty watchlist shows a warning', async () => {
  await launchWithAlertsOn();
  await pressControl('switch', /^Only my watchlist/);
  expect(screen.getByText(/^Your watchlist is empty, so no alerts/)).toBeOnTheScreen();
});

test('the priority row opens the paywall for a free install', async () => {
  await createTestApp().launchAt('alerts');
  await pressControl('button', /^Priority alerts/);
  expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
});

test('a Pro install can turn priority off', async () => {
  const app = createTestApp();
  grantPro(app);
  await launchWithAlertsOn(app);
  await pressControl('switch', /^Priority alerts/);
  expect(getSentPreferences(app)).toMatchObject({ enabled: true, priority: false });
});

test('edited quiet hours are sent to the server', async () => {
  const app = await launchWithAlertsOn();
  await pressControl('switch', /^Quiet hours/);
  await pressControl('switch', /^Let Critical through/);
  await pressControl('button', 'From, 22:00');
  expect(await screen.findByRole('radio', { name: '07:00' })).toBeDisabled();
  await pressControl('radio', '23:00');

  expect(getSentPreferences(app).quietHours).toMatchObject({
    startMinute: 1380,
    endMinute: 420,
    allowsCritical: false,
  });
});
