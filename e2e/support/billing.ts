import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Buys the preselected plan on an open paywall and returns to the screen under it. */
export async function completePurchase(page: Page) {
  await getButton(page, /^Subscribe for/).tap();
  await getButton(page, 'Continue').tap();
}

/** Opens the app, buys Pro and ends on the first tab. */
export async function subscribeToPro(page: Page) {
  await page.goto('/pro');
  await completePurchase(page);
}
