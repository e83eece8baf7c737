import { captureScreen, getVisibleText } from '../support/app';
import { subscribeToPro } from '../support/billing';
import { expect, test } from '../support/fixtures';

const SCREENS = [
  { name: 'settings', path: '/settings', text: 'Free plan' },
  { name: 'settings-sources', path: '/settings/sources', text: 'sources are up to date' },
  { name: 'settings-ratings', path: '/settings/ratings', text: 'Every item starts at Low' },
  { name: 'settings-privacy', path: '/privacy', text: 'has no accounts' },
  { name: 'settings-terms', path: '/terms', text: 'you accept these terms' },
];

for (const { name, path, text } of SCREENS) {
  test(name, async ({ page }) => {
    await page.goto(path);
    await expect(getVisibleText(page, text)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('settings-credits', async ({ page }) => {
  await page.goto('/settings/sources');
  await page.getByRole('tab', { name: 'Map and credits' }).tap();
  await expect(getVisibleText(page, 'Uppsala Conflict Data Program')).toBeVisible();
  await captureScreen(page, 'settings-credits');
});

test('settings-pro', async ({ page }) => {
  await subscribeToPro(page);
  await page.goto('/settings');
  await expect(getVisibleText(page, 'Manage subscription')).toBeVisible();
  await captureScreen(page, 'settings-pro');
});
