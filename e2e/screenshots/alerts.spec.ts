import { enableAlerts, getFlashMessage, getSwitch, selectAllBreaking } from '../support/alerts';
import { captureScreen, getButton, getVisibleText, setScenario } from '../support/app';
import { completePurchase } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { getNewsCards, publishItem } from '../support/news';

test('alerts', async ({ page }) => {
  await page.goto('/alerts');
  await expect(page.getByRole('radio', { name: /^All breaking, \d+ alerts/ })).toBeVisible();
  await captureScreen(page, 'alerts-off');

  await setScenario(page, 'notifications', 'denied');
  await getSwitch(page, 'Push alerts').tap();
  await expect(getButton(page, 'Open system settings')).toBeVisible();
  await captureScreen(page, 'alerts-permission-denied');

  await setScenario(page, 'notifications', 'granted');
  await enableAlerts(page);
  await page.getByRole('checkbox', { name: 'Americas' }).tap();
  await captureScreen(page, 'alerts-on');

  await getSwitch(page, 'Only my watchlist').tap();
  await getSwitch(page, 'Quiet hours').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts-priority-locked');

  await getButton(page, /^Priority alerts/).tap();
  await completePurchase(page);
  await getSwitch(page, 'Quiet hours').tap();
  await getVisibleText(page, 'time zone').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts-quiet-hours');

  await getButton(page, 'From, 22:00').tap();
  await expect(page.getByRole('radio', { name: '23:00' })).toBeInViewport();
  await captureScreen(page, 'alerts-quiet-hours-sheet');

  await setScenario(page, 'connection', 'offline');
  await page.getByRole('radio', { name: '23:00' }).tap();
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
  await getSwitch(page, 'Push alerts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts-waiting-to-sync');
});

test('alerts-history', async ({ page }) => {
  const historyUrl = '**/alerts/history';
  let failRequest = async () => {};
  await page.route(historyUrl, (route) => {
    failRequest = () => route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  await page.goto('/alerts');
  await enableAlerts(page);
  await selectAllBreaking(page);
  await getButton(page, 'Alert history').tap();
  await captureScreen(page, 'alerts-history-loading');

  await failRequest();
  await expect(getVisibleText(page, 'Could not load')).toBeVisible();
  await captureScreen(page, 'alerts-history-error');

  await page.unroute(historyUrl);
  await getButton(page, 'Retry').tap();
  await expect(getVisibleText(page, 'No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-history-empty');

  await publishItem(page, { title: 'Fuel blockade halts lorries on the main road to Bangui' });
  await publishItem(page, { title: 'Airstrike reported near a border post in Tajikistan' });
  await expect(getFlashMessage(page, 'Tajikistan')).toBeVisible();
  await captureScreen(page, 'alerts-flash-message');

  await expect(getNewsCards(page)).toHaveCount(2);
  await expect(getFlashMessage(page, 'Tajikistan')).toBeHidden();
  await captureScreen(page, 'alerts-history');

  await setScenario(page, 'connection', 'offline');
  await captureScreen(page, 'alerts-history-offline');
});
