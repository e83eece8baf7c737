import type { Page } from '@playwright/test';

import type { TensionOverview } from '../../src/api/tension';
import {
  captureScreen,
  getButton,
  getVisibleText,
  setScenario,
  swipeElement,
} from '../support/app';
import { completePurchase } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { getNewsCards } from '../support/news';
import { PORTS } from '../support/ports';
import { getScoreChart, getTierCard, openPair, openTensionAsPro } from '../support/tension';

const OVERVIEW_URL = `**:${PORTS.api}/tension`;
const TIER_CASES = [
  { level: 1, pairLevel: 1, rule: 'no_pair', scoreThreshold: 40 },
  { level: 2, pairLevel: 2, rule: 'top_pair', scoreThreshold: 40 },
  { level: 3, pairLevel: 3, rule: 'top_pair', scoreThreshold: 60 },
  { level: 5, pairLevel: 4, rule: 'critical_stories', scoreThreshold: 80 },
] as const;

/** Edits the server's overview from now on, and reconnects so that the app fetches it. */
async function editOverview(page: Page, applyEdit: (overview: TensionOverview) => void) {
  await page.route(OVERVIEW_URL, async (route) => {
    const response = await route.fetch();
    const overview = await response.json();
    applyEdit(overview);
    await route.fulfill({ response, json: overview });
  });
  await setScenario(page, 'connection', 'offline');
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await setScenario(page, 'connection', 'online');
}

test('locked preview, dashboard and pair', async ({ page }) => {
  await page.goto('/tension');
  await expect(getButton(page, 'Upgrade')).toBeVisible();
  await captureScreen(page, 'tension-locked');

  await getButton(page, 'Upgrade').tap();
  await completePurchase(page);
  await expect(getTierCard(page)).toBeVisible();
  await captureScreen(page, 'tension');

  await getButton(page, 'How it is scored').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'tension-method');
  await getButton(page, 'Close').tap();

  await getButton(page, /^Eritrea/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tension-pairs');

  await openPair(page, 'Iran – Israel');
  await expect(getNewsCards(page).first()).toBeVisible();
  await captureScreen(page, 'tension-pair');
  await swipeElement(getScoreChart(page), { x: 60 });
  await captureScreen(page, 'tension-pair-scrubbed');

  await getButton(page, 'Back').tap();
  await setScenario(page, 'connection', 'offline');
  await captureScreen(page, 'tension-offline');
  await openPair(page, 'Russia – Ukraine');
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'tension-pair-offline');
});

test('each tier, gaps and calibration', async ({ page }) => {
  await openTensionAsPro(page);

  for (const { level, ...reason } of TIER_CASES) {
    await editOverview(page, (overview) => {
      overview.tier.level = level;
      overview.tier.previousLevel = 4;
      overview.tier.reason = { ...reason, criticalStoryCount: 3 };
      overview.pairs = overview.pairs.filter((pair) => pair.level <= level);
    });
    await expect(getTierCard(page)).toHaveAccessibleName(new RegExp(`tier ${level} of 5`));
    await captureScreen(page, `tension-tier-${level}`);
  }

  await editOverview(page, ({ activity, pairs }) => {
    for (const point of activity) Object.assign(point, { threshold: null, anomaly: false });
    for (const point of activity.slice(0, -4)) point.value = null;
    for (const pair of pairs) {
      Object.assign(pair, { medianScore: null, trend: null });
      for (const point of pair.history.slice(0, -4)) point.score = null;
    }
  });
  await expect(getVisibleText(page, '26 days without data')).toBeVisible();
  await captureScreen(page, 'tension-calibrating');

  await page.route(`${OVERVIEW_URL}/pairs/*`, async (route) => {
    const response = await route.fetch();
    const detail = await response.json();
    for (const point of detail.pair.history.slice(10, 13)) point.score = null;
    await route.fulfill({ response, json: detail });
  });
  await openPair(page, 'China – Taiwan');
  await expect(getVisibleText(page, '3 days without data')).toBeVisible();
  await captureScreen(page, 'tension-pair-gaps');
});

test('loading, not ready and failed', async ({ page }) => {
  let releaseResponse = () => {};
  const responseGate = new Promise<void>((resolve) => (releaseResponse = resolve));
  let code = 'tension_not_ready';
  await page.route(OVERVIEW_URL, async (route) => {
    await responseGate;
    await route.fulfill({ status: 503, json: { code, message: code } });
  });

  await openTensionAsPro(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'tension-loading');

  releaseResponse();
  await expect(getVisibleText(page, 'No scores yet')).toBeVisible();
  await captureScreen(page, 'tension-not-ready');

  code = 'internal_error';
  await getButton(page, 'Retry').tap();
  await expect(getVisibleText(page, 'Could not load')).toBeVisible();
  await captureScreen(page, 'tension-error');
});
