import { act, fireEvent, screen } from '@testing-library/react-native';

import { acceptPurchases, grantPro } from '@dev/testing/billingFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { ErrorResponse } from '@dev/testing/FakeServer';

const SUBSCRIBE_LABEL = 'Subscribe for $49.99 a year';

async function openPaywall() {
  const app = createTestApp();
  acceptPurchases(app);
  await app.launchAt('pro');
  await screen.findByText(SUBSCRIBE_LABEL);
  return app;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('the yearly plan is preselected, with prices from the store', async () => {
  await openPaywall();
  expect(
    screen.getByRole('radio', { name: 'Yearly, $49.99, $4.17 a month · save 40%' }),
  ).toBeChecked();
});

test('the selected plan is purchased', async () => {
  const { server } = await openPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  pressButton('Subscribe for $6.99 a month');

  await screen.findByText('Welcome to Pro');
  const [{ body }] = server.listRequests('POST /billing/purchases');
  expect(JSON.parse(body.receipt).productId).toBe('app.watchfloor.pro.monthly');
});

test('no second purchase or restore can start while the store is open', async () => {
  const { store } = await openPaywall();
  let closeStore;
  jest
    .spyOn(store, 'purchaseProduct')
    .mockReturnValue(new Promise((resolve) => (closeStore = resolve)));
  pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  closeStore({ status: 'cancelled' });
  await screen.findByText(SUBSCRIBE_LABEL);
});

test.each([
  ['cancelled', SUBSCRIBE_LABEL, /You have not been charged/],
  ['error', SUBSCRIBE_LABEL, /The store could not complete this/],
  ['error', 'Restore', /The store could not complete this/],
  ['restore empty', 'Restore', /No subscription to restore/],
  ['restore found', 'Restore', /Your subscription is restored/],
])('the store result "%s" after "%s" shows %s', async (scenario, buttonName, expectedMessage) => {
  const { store } = await openPaywall();
  store.setScenario(scenario);
  pressButton(buttonName);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a pending payment unlocks Pro when it is approved', async () => {
  const { store } = await openPaywall();
  store.setScenario('pending');
  pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(/waiting for approval/);

  act(() => store.approvePendingPurchase());
  expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
});

test('a purchase made while the server is unreachable is submitted on reconnection', async () => {
  const { server } = await openPaywall();
  act(() => server.setOnline(false));
  pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(/Your purchase is safe/);

  act(() => server.setOnline(true));
  expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
});

test('an unconfirmed purchase is submitted at the next launch', async () => {
  const app = await openPaywall();
  app.server.setResponse('POST /billing/purchases', new ErrorResponse(503, 'store_unavailable'));
  pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(/Your purchase is safe/);

  acceptPurchases(app);
  await app.launchAt('pro');
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

test('an unconfirmed purchase that the server later rejects is shown as rejected', async () => {
  const { server } = await openPaywall();
  act(() => server.setOnline(false));
  pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(/Your purchase is safe/);
  server.setResponse('POST /billing/purchases', new ErrorResponse(400, 'invalid_receipt'));

  act(() => server.setOnline(true));

  expect(await screen.findByText(/We could not verify this purchase/)).toBeOnTheScreen();
});

test('Retry loads the plans after a store error', async () => {
  const app = createTestApp();
  app.store.setScenario('error');
  await app.launchAt('pro');
  await screen.findByText(/Could not get prices/);

  app.store.setScenario('success');
  pressButton('Retry');
  expect(await screen.findByText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
});

test('a subscriber is offered no plan', async () => {
  const app = createTestApp();
  grantPro(app);
  await app.launchAt('pro');
  await screen.findByText('You have Pro');
  expect(screen.queryByRole('radio')).toBeNull();
});
