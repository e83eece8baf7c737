import { getButton, getVisibleText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards, openCachedFeed, publishItem } from '../support/news';

test('a published item reaches the open feed with its rating and region', async ({ page }) => {
  await page.goto('/feed');
  await expect(getVisibleText(page, /^Live · /)).toBeVisible();

  await publishItem(page, { title: 'Teachers protest over pensions in Lima' });

  await expect(
    getButton(page, /^Medium\. Teachers protest over pensions in Lima\. Americas/),
  ).toBeVisible();
});

test('a morning catch-up separates new items and marks those that were read', async ({ page }) => {
  const title = 'Botswana signs solar power agreement';
  await openCachedFeed(page);
  await page.goto('about:blank');
  await publishItem(page, { title });

  await page.goto('/feed');
  await expect(getVisibleText(page, /^(Botswana signs|Earlier than)/)).toHaveText([
    title,
    'Earlier than your last visit',
  ]);
  await getNewsCards(page).first().tap();
  await getButton(page, 'Back').tap();

  await expect(getButton(page, /\. Read$/)).toContainText(title);
});
