import { getSwitch } from '../support/alerts';
import { getButton, getVisibleText, setScenario } from '../support/app';
import { expect, test } from '../support/fixtures';

test('acceptance 10: a denied permission reverts the toggle and is explained', async ({ page }) => {
  await page.goto('/alerts');
  await setScenario(page, 'notifications', 'denied');

  await getSwitch(page, 'Push alerts').tap();

  await expect(getVisibleText(page, 'choose Notifications and allow them')).toBeVisible();
  await expect(getButton(page, 'Open system settings')).toBeVisible();
  await expect(getSwitch(page, 'Push alerts')).not.toBeChecked();
});
