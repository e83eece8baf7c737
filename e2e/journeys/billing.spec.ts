import { getButton, getVisibleText, openTab, reinstallApp, setScenario } from '../support/app';
import { subscribeToPro } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { getTierCard } from '../support/tension';

test('acceptance 12: Restore unlocks Pro after a reinstall', async ({ page }) => {
  await subscribeToPro(page);
  await reinstallApp(page);

  await openTab(page, 'Tension');
  await getButton(page, 'Upgrade').tap();
  await getButton(page, 'Restore').tap();
  await expect(getVisibleText(page, 'Your subscription is restored')).toBeVisible();
  await getButton(page, 'Continue').tap();
  await expect(getTierCard(page)).toHaveAccessibleName(/^Global alert tier \d of 5/);
});

test('a purchase made while the server is unreachable unlocks Pro later', async ({ page }) => {
  await page.goto('/pro');
  await expect(getButton(page, /^Subscribe for/)).toBeVisible();
  await setScenario(page, 'connection', 'offline');
  await getButton(page, /^Subscribe for/).tap();
  await expect(getVisibleText(page, 'Your purchase is safe')).toBeVisible();

  await setScenario(page, 'connection', 'online');
  await expect(getVisibleText(page, 'Welcome to Pro')).toBeVisible();
});

test('turning renewal off in the store shows the end date', async ({ page }) => {
  await subscribeToPro(page);
  await page.goto('/settings');
  await getButton(page, /^Manage subscription/).tap();
  await getButton(page, 'Turn renewal off').tap();
  await expect(getVisibleText(page, /^Yearly plan · Ends/)).toBeVisible();
});
