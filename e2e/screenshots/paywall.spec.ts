import type { Page } from '@playwright/test';

import { captureScreen, getButton, getVisibleText, setScenario } from '../support/app';
import { expect, test } from '../support/fixtures';

const SUBSCRIBE = /^Subscribe for/;

const RESULTS = [
  { name: 'cancelled', scenario: 'cancelled', button: SUBSCRIBE, text: 'not been charged' },
  { name: 'store-error', scenario: 'error', button: SUBSCRIBE, text: 'could not complete' },
  { name: 'buying', scenario: 'slow', button: SUBSCRIBE, text: 'Waiting for the store' },
  { name: 'pending', scenario: 'pending', button: SUBSCRIBE, text: 'waiting for approval' },
  { name: 'restore-empty', scenario: 'restore empty', button: 'Restore', text: 'No subscription' },
  { name: 'restored', scenario: 'restore found', button: 'Restore', text: 'is restored' },
];

async function captureState(page: Page, name: string, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeInViewport();
  await captureScreen(page, `paywall-${name}`);
}

test('paywall results', async ({ page }) => {
  test.slow();
  await page.goto('/pro');
  await captureState(page, 'plans', SUBSCRIBE);

  for (const { name, scenario, button, text } of RESULTS) {
    await setScenario(page, 'store', scenario);
    await getButton(page, button).tap();
    await captureState(page, name, text);
  }

  await page.reload();
  await captureState(page, 'already-pro', 'You have Pro');
});

test('paywall with a slow store and an unreachable server', async ({ page }) => {
  await page.goto('/settings');
  await setScenario(page, 'store', 'slow');
  await getButton(page, /^Upgrade to Pro/).tap();
  await captureState(page, 'loading', 'Loading plans');
  await captureState(page, 'plans-error', 'Could not get prices');

  await setScenario(page, 'store', 'success');
  await setScenario(page, 'connection', 'offline');
  await getButton(page, 'Retry').tap();
  await getButton(page, SUBSCRIBE).tap();
  await captureState(page, 'unconfirmed', 'Your purchase is safe');

  await setScenario(page, 'connection', 'online');
  await captureState(page, 'purchased', 'Welcome to Pro');
});
