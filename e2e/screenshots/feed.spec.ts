import { captureScreen, getButton, getVisibleText, setScenario } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards } from '../support/news';

test('feed', async ({ page }) => {
  page.on(
    'console',
    (m) => ['error', 'warning'].includes(m.type()) && console.log(m.text().slice(0, 300)),
  );
  await page.goto('/feed');
  await expect(getNewsCards(page).first()).toBeVisible();
  await captureScreen(page, 'feed');
  await getButton(page, 'Filters').tap();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'feed-filters');
  await getButton(page, 'Done').tap();
  await getNewsCards(page).first().tap();
  await captureScreen(page, 'article');
  await getButton(page, 'Save').tap();
  await setScenario(page, 'connection', 'offline');
  await getButton(page, 'Saved').tap();
  await expect(getVisibleText(page, 'Delete this')).toBeVisible();
  await captureScreen(page, 'delete');
});
