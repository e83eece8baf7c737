import { createApiClient } from '@/api/client';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { acceptPurchases, createTestStore, FREE_ENTITLEMENT } from '@dev/testing/billingFixtures';
import { ErrorResponse, FakeServer } from '@dev/testing/FakeServer';

import { BillingService } from './BillingService';
import { StoreTimeoutError } from './storeTimeout';

let server, store, billing;

function isPro() {
  return useEntitlementStore.getState().entitlement?.pro === true;
}

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

beforeEach(() => {
  server = new FakeServer();
  store = createTestStore();
  const api = createApiClient({ adapter: server.httpAdapter, onReachabilityChange() {} });
  billing = new BillingService(store, api);
  acceptPurchases({ server });
});

test('a purchase is finished once the server has accepted it', async () => {
  expect(await billing.purchase('yearly')).toBe('purchased');
  expect(await store.getUnfinishedPurchases()).toEqual([]);
});

test.each([
  [400, 'invalid_receipt', 'rejected'],
  [429, 'rate_limited', 'unconfirmed'],
  [503, 'store_unavailable', 'unconfirmed'],
])('a purchase stays unfinished after status %d', async (status, code, expectedResult) => {
  server.setResponse('POST /billing/purchases', new ErrorResponse(status, code));
  expect(await billing.purchase('yearly')).toBe(expectedResult);
  expect(await store.getUnfinishedPurchases()).toHaveLength(1);
  expect(isPro()).toBe(false);
});

test('a restore that could not reach the server is repeated', async () => {
  store.setScenario('restore found');
  server.setOnline(false);
  await billing.restore();

  server.setOnline(true);
  await billing.submitOutstandingPurchases();
  expect(isPro()).toBe(true);
});

test('an account that is already subscribed is not charged again', async () => {
  await billing.purchase('yearly');
  jest.spyOn(store, 'purchaseProduct');
  expect(await billing.purchase('monthly')).toBe('restored');
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test.each(['getPlans', 'purchase', 'restore'])('%s times out on a slow store', async (method) => {
  store.setScenario('slow');
  const errorPromise = billing[method]('yearly').catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await errorPromise).toBeInstanceOf(StoreTimeoutError);
  expect(isPro()).toBe(false);
});

test('a payment that completes after the timeout grants Pro', async () => {
  const lateResult = await createTestStore().purchaseProduct('app.watchfloor.pro.yearly');
  jest.spyOn(store, 'purchaseProduct').mockReturnValue(resolveAfter(300_000, lateResult));
  const errorPromise = billing.purchase('yearly').catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await errorPromise).toBeInstanceOf(StoreTimeoutError);
  expect(isPro()).toBe(true);
});

test('a slow entitlement response does not undo a later purchase', async () => {
  const slowResponse = resolveAfter(5000, FREE_ENTITLEMENT);
  server.setResponse('GET /billing/entitlement', () => slowResponse);
  await Promise.all([
    billing.getEntitlement(),
    billing.purchase('yearly'),
    jest.runAllTimersAsync(),
  ]);
  expect(isPro()).toBe(true);
});
