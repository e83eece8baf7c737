import { captureScreen, getButton, getVisibleText, openTab, setScenario } from '../support/app';
import { completePurchase } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { PORTS } from '../support/ports';

const GENERATE_LABEL = 'Generate situation report';
const REPORTS_URL = `http://localhost:${PORTS.api}/reports`;

test.beforeEach(async ({ page }) => {
  await page.goto('/reports');
  await getButton(page, GENERATE_LABEL).tap();
  await completePurchase(page);
  await expect(getButton(page, GENERATE_LABEL)).toBeVisible();
});

test('report: from a region to Saved', async ({ page }) => {
  await captureScreen(page, 'report-region');

  let status = 'pending';
  await page.route(`${REPORTS_URL}/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status } });
  });
  await getButton(page, GENERATE_LABEL).tap();
  await expect(getVisibleText(page, 'Writing your report')).toBeVisible();
  await captureScreen(page, 'report-pending');
  status = 'failed';
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'report-failed');

  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, 'Retry').tap();
  await getButton(page, 'Save report').tap();
  await expect(getButton(page, 'Remove report from Saved')).toBeVisible();
  await captureScreen(page, 'report');
  await getButton(page, /is at the centre/).tap();
  await expect(getButton(page, 'Close')).toBeInViewport();
  await captureScreen(page, 'report-citations');
  await getButton(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, /^Source 3\. /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-sources');

  await getButton(page, 'Back').tap();
  await openTab(page, 'Saved');
  await expect(getVisibleText(page, 'Situation report: Middle East')).toBeVisible();
  await captureScreen(page, 'saved-report');
});

test('report: refusals', async ({ page }) => {
  async function captureRefusal(status: number, code: string, actionLabel: string) {
    await page.route(REPORTS_URL, (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
    await getButton(page, GENERATE_LABEL).tap();
    await expect(getButton(page, actionLabel)).toBeVisible();
    await captureScreen(page, `report-${code.replaceAll('_', '-')}`);
  }

  await setScenario(page, 'connection', 'offline');
  await expect(getButton(page, GENERATE_LABEL)).toBeDisabled();
  await captureScreen(page, 'report-offline');
  await setScenario(page, 'connection', 'online');

  await captureRefusal(409, 'region_empty', 'Choose another region');
  await getButton(page, 'Choose another region').tap();
  await captureRefusal(429, 'report_limit_reached', 'Open Saved');
  await page.goto('/reports');
  await captureRefusal(503, 'reports_disabled', 'Open Saved');
});
