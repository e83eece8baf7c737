import { getButton, getVisibleText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards } from '../support/news';

test('acceptance 1: a fresh install has a rated feed and nothing saved', async ({ page }) => {
  await page.goto('/');

  await openTab(page, 'Feed');
  const firstCard = getNewsCards(page).first();
  await expect(firstCard.getByText(/^(Critical|High|Medium|Low)$/)).toBeVisible();

  await openTab(page, 'Saved');
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();

  await getButton(page, 'Go to Feed').tap();
  await expect(firstCard).toBeVisible();
});
