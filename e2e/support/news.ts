import type { Page } from '@playwright/test';

import { getButton } from './app';
import { expect } from './fixtures';
import { UPSTREAM_URL } from './ports';

/** Adds an item to a sample feed. The real worker then fetches, classifies and announces it. */
export async function publishItem(
  page: Page,
  item: { title: string; summary?: string; source?: string },
) {
  await expect(await page.request.post(`${UPSTREAM_URL}/scenario/items`, { data: item })).toBeOK();
}

/** A card's label starts with its threat level. */
export function getNewsCards(page: Page) {
  return page.getByRole('button', { name: /^(Critical|High|Medium|Low)\. / });
}

export async function searchNews(page: Page, query: string) {
  await getButton(page, 'Search news').tap();
  await page.getByRole('searchbox').fill(query);
}

/** Opens the feed and waits until the app has downloaded and stored its cache. */
export async function openCachedFeed(page: Page) {
  const cacheResponse = page.waitForResponse('**/news?limit=300');
  await page.goto('/feed');
  await (await cacheResponse).finished();
  // SQLite runs statements in order, so a finished save shows that the cache write has ended.
  await getButton(page, /^Save: /)
    .nth(1)
    .tap();
  await expect(getButton(page, /^Remove from Saved: /)).toBeVisible();
}
