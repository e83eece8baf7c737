import { captureScreen, getButton, getVisibleText } from '../support/app';
import { completePurchase } from '../support/billing';
import { expect, test } from '../support/fixtures';

const DOCUMENTS = [
  { name: 'ratings', row: /^How ratings work/, text: 'Every item starts at Low' },
  { name: 'privacy', row: 'Privacy', text: 'has no accounts' },
  { name: 'terms', row: 'Terms of use', text: 'you accept these terms' },
];

test('settings', async ({ page }) => {
  test.slow();
  await page.goto('/settings');
  await expect(getVisibleText(page, 'Free plan')).toBeVisible();
  await captureScreen(page, 'settings-free');

  await getButton(page, /^Upgrade to Pro/).tap();
  await completePurchase(page);
  await captureScreen(page, 'settings-pro');

  for (const { name, row, text } of DOCUMENTS) {
    await getButton(page, row).tap();
    await expect(getVisibleText(page, text)).toBeVisible();
    await captureScreen(page, `settings-${name}`);
    await getButton(page, 'Back').tap();
  }

  await page.route('**/sources', async (route) => {
    await captureScreen(page, 'settings-sources-loading');
    await route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
  });
  await getButton(page, /^Data sources/).tap();
  await expect(getVisibleText(page, 'Could not load')).toBeVisible();
  await captureScreen(page, 'settings-sources-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(getVisibleText(page, 'sources are up to date')).toBeVisible();
  await captureScreen(page, 'settings-sources');

  await page.getByRole('tab', { name: 'Map and credits' }).tap();
  await expect(getVisibleText(page, 'Uppsala Conflict Data Program')).toBeVisible();
  await captureScreen(page, 'settings-credits');
});
