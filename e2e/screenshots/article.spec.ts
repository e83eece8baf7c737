import type { Page } from '@playwright/test';

import type { NewsItem } from '../../src/api/types';
import { captureScreen, getButton, getVisibleText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { API_URL, PORTS } from '../support/ports';

const isUpstreamUrl = (url: URL) => url.port === String(PORTS.upstream);

async function openArticle(page: Page, isMatch: (item: NewsItem) => boolean) {
  const { items } = await (await page.request.get(`${API_URL}/news?limit=300`)).json();
  await page.goto(`/news/${items.find(isMatch).id}`);
  await expect(getButton(page, 'Read source')).toBeVisible();
}

test('article and in-app browser', async ({ page }) => {
  await openArticle(page, (item) => item.sourceCount === 6);
  await expect(getVisibleText(page, 'First report')).toBeAttached();
  await captureScreen(page, 'article');

  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await page
    .getByRole('checkbox', { name: /^Follow / })
    .first()
    .tap();
  await captureScreen(page, 'article-saved');

  await page.route(isUpstreamUrl, (route) => route.abort());
  await getButton(page, 'Read source').tap();
  await expect(getVisibleText(page, 'Could not load the page')).toBeVisible();
  await captureScreen(page, 'browser-failed');

  await page.route(isUpstreamUrl, () => {});
  await getButton(page, 'Retry').tap();
  await captureScreen(page, 'browser-loading');

  await getButton(page, 'Back').tap();
  await page.unrouteAll();
  await getButton(page, 'Read source').tap();
  await expect(page.frameLocator('iframe').getByRole('heading').first()).toBeVisible();
  await captureScreen(page, 'browser');
});

const VARIANTS: Record<string, (item: NewsItem) => boolean> = {
  'no-summary': (item) => item.summary === '',
  untagged: (item) => item.region === null,
  'state-media': (item) => item.ownership === 'state',
  'long-title': (item) => item.title.length >= 150,
};

for (const [name, isMatch] of Object.entries(VARIANTS)) {
  test(`article: ${name}`, async ({ page }) => {
    await openArticle(page, isMatch);
    await captureScreen(page, `article-${name}`);
  });
}

test('article that has not loaded', async ({ page }) => {
  await page.route(
    (url) => url.port === String(PORTS.api) && url.pathname === '/news/deleted',
    () => {},
  );
  await page.goto('/news/deleted');
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreen(page, 'article-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'article-not-found');
});
