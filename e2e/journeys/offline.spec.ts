import type { Page } from '@playwright/test';

import { getButton, getVisibleText, setScenario } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards, openCachedFeed, publishItem } from '../support/news';
import { PORTS } from '../support/ports';

function getOfflineBanner(page: Page) {
  return getVisibleText(page, 'Offline — showing cached data');
}

test('acceptance 7: in airplane mode the app opens with the banner and cached items', async ({
  page,
}) => {
  await openCachedFeed(page);
  await setScenario(page, 'connection', 'offline');

  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getNewsCards(page).nth(3)).toBeVisible();
});

test('with the server unreachable, a cached item can be saved', async ({ page }) => {
  await openCachedFeed(page);
  const isApiUrl = (url: URL) => url.port === String(PORTS.api);
  await page.route(isApiUrl, (route) => route.abort());
  await page.routeWebSocket(isApiUrl, (socket) => socket.close());
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();

  await getButton(page, /^Save: /)
    .first()
    .tap();

  await expect(getButton(page, /^Remove from Saved: /)).toHaveCount(2);
});

test('an item published while offline arrives when the connection returns', async ({ page }) => {
  await openCachedFeed(page);
  await setScenario(page, 'connection', 'offline');
  await publishItem(page, { title: 'Uruguay reopens Montevideo ferry terminal' });

  await setScenario(page, 'connection', 'online');

  await expect(getVisibleText(page, 'Uruguay reopens Montevideo ferry terminal')).toBeVisible();
});
