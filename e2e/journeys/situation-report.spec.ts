import type { Page } from '@playwright/test';

import { getButton, getVisibleText, openTab, setScenario } from '../support/app';
import { completePurchase, subscribeToPro } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { getNewsCards } from '../support/news';
import { UPSTREAM_URL } from '../support/ports';

async function expectReadyReport(page: Page) {
  await expect(getVisibleText(page, /^AI-written from 20 items · /)).toBeVisible();
  for (const name of ['Summary', 'Key actors', 'Risks', 'Outlook']) {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await expect(getButton(page, /^Source \d+\. /)).toHaveCount(20);
}

test('acceptance 8: a Middle East report has four sections and can be saved', async ({ page }) => {
  await subscribeToPro(page);
  await openTab(page, 'Feed');
  await page.getByRole('radio', { name: 'Middle East' }).tap();
  await getNewsCards(page).filter({ hasText: 'Middle East' }).first().tap();

  await getButton(page, 'Generate situation report').tap();
  await expectReadyReport(page);
  await getButton(page, 'Save report').tap();
  await expect(getButton(page, 'Remove report from Saved')).toBeVisible();

  await setScenario(page, 'connection', 'offline');
  await page.goto('/saved');
  await getVisibleText(page, 'Situation report: Middle East').tap();
  await expectReadyReport(page);
});

test('a free user upgrades, and retries a failed report', async ({ page }) => {
  await page.goto('/reports');
  await page.getByRole('radio', { name: 'Africa' }).tap();
  await getButton(page, 'Generate situation report').tap();
  await completePurchase(page);

  await expect(await page.request.post(`${UPSTREAM_URL}/scenario/report-failure`)).toBeOK();
  await getButton(page, 'Generate situation report').tap();
  await expect(getVisibleText(page, 'The report could not be written')).toBeVisible();

  await getButton(page, 'Retry').tap();
  await expectReadyReport(page);
  await expect(page.getByRole('heading', { name: 'Africa' })).toBeVisible();
});
