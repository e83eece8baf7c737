import { fireEvent, screen } from '@testing-library/react-native';

import { grantPro } from '@dev/testing/billingFixtures';
import { createTestApp } from '@dev/testing/createTestApp';

test('a free install sees its plan', async () => {
  await createTestApp().launchAt('settings');
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

test.each([
  [true, 'Yearly plan · Renews 9 Jan 2028'],
  [false, 'Yearly plan · Ends 9 Jan 2028'],
  [null, 'Yearly plan · Active until 9 Jan 2028'],
])('willRenew=%s shows "%s"', async (willRenew, expectedText) => {
  const app = createTestApp();
  grantPro(app, { willRenew });
  await app.launchAt('settings');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failure to open subscription management is shown', async () => {
  const app = createTestApp();
  grantPro(app);
  app.store.setScenario('error');
  await app.launchAt('settings');
  fireEvent.press(await screen.findByRole('button', { name: /^Manage subscription/ }));
  expect(await screen.findByText('Could not open the store. Try again.')).toBeOnTheScreen();
});

test('the appearance persists across a restart', async () => {
  const app = createTestApp();
  await app.launchAt('settings');
  fireEvent.press(screen.getByRole('tab', { name: 'Light' }));
  await app.launchAt('settings');
  expect(screen.getByRole('tab', { name: 'Light' })).toBeSelected();
});

test.each([
  [/^Upgrade to Pro/, 'Subscribe for $49.99 a year'],
  [/^How ratings work/, 'Threat levels'],
  ['Privacy', 'What our server keeps'],
  ['Terms of use', 'Pro subscription'],
])('the row %s opens its screen', async (name, expectedText) => {
  await createTestApp().launchAt('settings');
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
