import type { Page } from '@playwright/test';

import { getVisibleText, setScenario } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards, openCachedFeed, searchNews } from '../support/news';

async function expectElFasherResults(page: Page) {
  await expect(getNewsCards(page).filter({ hasNotText: 'Africa' })).toHaveCount(0);
  await expect(getNewsCards(page).filter({ hasText: 'El Fasher' }).first()).toBeVisible();
}

test('a search finds items on the server, whatever the accents and letter case', async ({
  page,
}) => {
  await page.goto('/feed');

  await searchNews(page, '"ÉL fasher');

  await expect(getVisibleText(page, 'No older items')).toBeAttached();
  await expectElFasherResults(page);
});

test('a search finds cached items while offline', async ({ page }) => {
  await openCachedFeed(page);
  await setScenario(page, 'connection', 'offline');

  await searchNews(page, 'el fasher');

  await expectElFasherResults(page);
});
