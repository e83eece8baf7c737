import type { Page } from '@playwright/test';

import { captureScreen, getButton, getVisibleText, setScenario } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards, openCachedFeed, publishItem, searchNews } from '../support/news';

const isNewsUrl = (url: URL) => url.pathname === '/news';

function scrollFeed(page: Page, offset: number) {
  return page.getByTestId('feed-list').evaluate((list, top) => void (list.scrollTop = top), offset);
}

test('feed, filters and search', async ({ page }) => {
  await page.goto('/feed');
  await expect(getNewsCards(page).first()).toBeVisible();
  await captureScreen(page, 'feed');

  await getButton(page, 'Filters').tap();
  await page.getByRole('checkbox', { name: /^High/ }).tap();
  await captureScreen(page, 'feed-filters');
  await getButton(page, 'Reset').tap();
  await getButton(page, 'Done').tap();

  await searchNews(page, 'el fasher');
  await expect(getVisibleText(page, 'No older items')).toBeAttached();
  await captureScreen(page, 'feed-search');

  await page.getByRole('searchbox').fill('atlantis');
  await expect(getVisibleText(page, 'No matching news')).toBeVisible();
  await captureScreen(page, 'feed-no-match');
  await getButton(page, 'Cancel').tap();

  await setScenario(page, 'connection', 'offline');
  await captureScreen(page, 'feed-offline');
});

test('new items and older pages', async ({ page }, { project }) => {
  const titles: Record<string, string> = {
    dark: 'Chile closes Andean border crossing after heavy snowfall',
    light: 'Norway awards contract for Arctic coastal radar',
    small: 'Vietnam approves deep-water container port near Da Nang',
  };
  await page.route(
    (url) => url.searchParams.has('cursor'),
    () => {},
  );
  await openCachedFeed(page);
  await getNewsCards(page).nth(1).tap();
  await getButton(page, 'Back').tap();
  await page.goto('/feed');
  await expect(getVisibleText(page, /^Live · /)).toBeVisible();

  await expect(async () => {
    await scrollFeed(page, 100_000);
    await expect(page.getByRole('progressbar')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await captureScreen(page, 'feed-loading-more');

  await publishItem(page, { title: titles[project.name] });
  await expect(getButton(page, '1 new')).toBeVisible();
  await captureScreen(page, 'feed-new-items');

  await getButton(page, '1 new').tap();
  await expect(getVisibleText(page, 'Earlier than your last visit')).toBeVisible();
  await captureScreen(page, 'feed-last-visit');
});

test('feed without items', async ({ page }) => {
  await page.route(isNewsUrl, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.goto('/feed');
  await expect(getVisibleText(page, 'Could not load')).toBeVisible();
  await captureScreen(page, 'feed-error');

  await page.route(isNewsUrl, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await getButton(page, 'Retry').tap();
  await expect(getVisibleText(page, 'No news yet')).toBeVisible();
  await captureScreen(page, 'feed-empty');

  await page.route(isNewsUrl, () => {});
  await page.getByRole('radio', { name: 'Europe' }).tap();
  await captureScreen(page, 'feed-loading');
});
