import { getButton, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards } from '../support/news';

test('acceptance 2: the Europe chip shows only items tagged Europe', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Feed');
  const otherCards = getNewsCards(page).filter({
    hasNot: page.getByText('Europe', { exact: true }),
  });
  await expect(otherCards.first()).toBeVisible();

  await page.getByRole('radio', { name: 'Europe' }).tap();

  await expect(otherCards).toHaveCount(0);
  await expect(getNewsCards(page).nth(3)).toBeVisible();
});

test('the threat filter shows only the chosen level', async ({ page }) => {
  await page.goto('/feed');

  await getButton(page, 'Filters').tap();
  await page.getByRole('checkbox', { name: /^Critical/ }).tap();
  await getButton(page, 'Done').tap();

  await expect(getButton(page, /^(High|Medium|Low)\. /)).toHaveCount(0);
  await expect(getNewsCards(page).first()).toBeVisible();
});
