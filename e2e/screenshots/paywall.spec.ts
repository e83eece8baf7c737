import { captureScreen, getButton, getVisibleText, setScenario } from '../support/app';
import { completePurchase } from '../support/billing';
import { expect, test } from '../support/fixtures';

const SUBSCRIBE = /^Subscribe for/;

const RESULTS = [
  { name: 'purchased', scenario: 'success', button: SUBSCRIBE, text: 'Welcome to Pro' },
  { name: 'buying', scenario: 'slow', button: SUBSCRIBE, text: 'Waiting for the store' },
  { name: 'pending', scenario: 'pending', button: SUBSCRIBE, text: 'waiting for approval' },
  { name: 'cancelled', scenario: 'cancelled', button: SUBSCRIBE, text: 'not been charged' },
  { name: 'store-error', scenario: 'error', button: SUBSCRIBE, text: 'could not complete' },
  { name: 'restored', scenario: 'restore found', button: 'Restore', text: 'is restored' },
  { name: 'restore-empty', scenario: 'restore empty', button: 'Restore', text: 'No subscription' },
];

test.beforeEach(async ({ page }) => {
  await page.goto('/pro');
  await expect(getButton(page, SUBSCRIBE)).toBeVisible();
});

test('paywall plans', async ({ page }) => {
  await captureScreen(page, 'paywall');

  await setScenario(page, 'store', 'slow');
  await page.reload();
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'paywall-loading');

  await setScenario(page, 'store', 'error');
  await page.reload();
  await expect(getVisibleText(page, 'Could not get prices')).toBeVisible();
  await captureScreen(page, 'paywall-plans-error');
});

for (const { name, scenario, button, text } of RESULTS) {
  test(`paywall ${name}`, async ({ page }) => {
    await setScenario(page, 'store', scenario);
    await getButton(page, button).tap();
    await expect(getVisibleText(page, text)).toBeInViewport();
    await captureScreen(page, `paywall-${name}`);
  });
}

test('paywall for a subscriber', async ({ page }) => {
  await completePurchase(page);
  await page.goto('/pro');
  await expect(getVisibleText(page, 'You have Pro')).toBeVisible();
  await captureScreen(page, 'paywall-already-pro');
});
