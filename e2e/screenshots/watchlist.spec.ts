import { captureScreen, getButton, getVisibleText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards } from '../support/news';

test('watchlist', async ({ page }) => {
  await page.goto('/feed');
  await page.getByRole('radio', { name: 'Watchlist' }).tap();
  await captureScreen(page, 'watchlist-feed-empty');

  await getButton(page, 'Edit watchlist').tap();
  await expect(getVisibleText(page, 'Follow what you cover')).toBeVisible();
  await captureScreen(page, 'watchlist-empty');

  await page.getByRole('searchbox').fill('Sudan');
  await captureScreen(page, 'watchlist-suggestions');

  for (const entry of ['Sudan', 'Ethiopia', 'Red Sea']) {
    await page.getByRole('searchbox').fill(entry);
    await page.getByRole('checkbox').first().tap();
  }
  await captureScreen(page, 'watchlist');

  await getButton(page, 'Back').tap();
  await expect(getNewsCards(page).first()).toBeVisible();
  await captureScreen(page, 'watchlist-feed');
});
