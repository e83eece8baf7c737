import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';
import { publishItem } from './news';
import { UPSTREAM_URL } from './ports';

export function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name: new RegExp(`^${name}`) });
}

/** Taps `control`, and waits until the server accepts preferences that contain `expectedJson`. */
export async function changePreference(control: Locator, expectedJson: string) {
  const savedResponse = control
    .page()
    .waitForResponse(
      (response) =>
        response.url().endsWith('/alerts/preferences') &&
        response.ok() &&
        Boolean(response.request().postData()?.includes(expectedJson)),
    );
  await control.tap();
  await savedResponse;
}

/** Turns alerts on from the open Alerts screen. */
export async function enableAlerts(page: Page) {
  const tokenResponse = page.waitForResponse('**/alerts/token');
  await changePreference(getSwitch(page, 'Push alerts'), '"enabled":true');
  await tokenResponse;
}

export function selectAllBreaking(page: Page) {
  return changePreference(page.getByRole('radio', { name: 'All breaking' }), '"threshold":"all"');
}

/** Publishes an item, and waits until the worker has sent every push that it causes. */
export async function publishAndDrainOutbox(page: Page, title: string) {
  await publishItem(page, { title });
  const backlogUrl = `${UPSTREAM_URL}/scenario/alert-backlog`;
  await expect.poll(async () => (await page.request.get(backlogUrl)).json()).toBe(0);
}

export function getFlashMessage(page: Page, text: string) {
  return page.getByRole('alert').filter({ hasText: text });
}
