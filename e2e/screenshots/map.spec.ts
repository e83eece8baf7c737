import { captureScreen, getButton, getVisibleText, setScenario } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  closeSheet,
  getSheet,
  openFeatureCard,
  openMap,
  openProMap,
  searchMap,
  zoomIn,
} from '../support/map';

const REGIONS = ['Middle East', 'Europe', 'Asia', 'Americas', 'Africa'];
const CARD_FEATURES = {
  conflict: 'Sudan',
  base: 'Al Udeid',
  chokepoint: 'Strait of Hormuz',
  nuclear: 'Zaporizhzhia',
  pipeline: 'Nord Stream 2',
  cable: 'SEA-ME-WE 4',
  cyber: 'Sandworm',
  movement: 'German 45th',
  energy: 'Qalhat LNG',
};

test('map-free', async ({ page }) => {
  await openMap(page);
  await captureScreen(page, 'map');

  await getButton(page, 'Layers').tap();
  await expect(getSheet(page, 'Layers')).toBeInViewport();
  await captureScreen(page, 'map-layers-free');
  await closeSheet(page);

  await searchMap(page, '');
  await captureScreen(page, 'map-search');
  await page.getByRole('searchbox').fill('strait');
  await expect(getButton(page, /^Strait of Hormuz/)).toBeVisible();
  await captureScreen(page, 'map-search-results');
  await page.getByRole('searchbox').fill('atlantis');
  await expect(getVisibleText(page, 'Nothing by that name')).toBeVisible();
  await captureScreen(page, 'map-search-empty');
  await getButton(page, 'Cancel').tap();

  await setScenario(page, 'connection', 'offline');
  await expect(getVisibleText(page, 'Offline — showing cached data')).toBeVisible();
  await captureScreen(page, 'map-offline');
});

test('map-pro', async ({ page }) => {
  test.slow();
  await openProMap(page);
  await captureScreen(page, 'map-pro');

  await getButton(page, 'Layers').tap();
  await expect(getSheet(page, 'Layers')).toBeInViewport();
  await captureScreen(page, 'map-layers-pro');
  await closeSheet(page);

  for (const region of REGIONS) {
    await getButton(page, 'Jump to a region').tap();
    await expect(getSheet(page, 'Jump to a region')).toBeInViewport();
    if (region === REGIONS[0]) await captureScreen(page, 'map-regions');
    await getButton(page, new RegExp(`^${region}, `)).tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await captureScreen(page, `map-region-${region.toLowerCase().replace(' ', '-')}`);
  }
});

test('map-cards', async ({ page }) => {
  test.slow();
  await openProMap(page);

  for (const [layer, name] of Object.entries(CARD_FEATURES)) {
    await openFeatureCard(page, name);
    await captureScreen(page, `map-card-${layer}`);
  }
});

test('map-taps', async ({ page }) => {
  await openMap(page);

  await getButton(page, /^Critical story\. Missile strike hits tanker/).dispatchEvent('click');
  await expect(getSheet(page, /at this spot$/)).toBeInViewport();
  await captureScreen(page, 'map-list');
  await closeSheet(page);

  await getButton(page, /^Earthquake\. .* Kigoma/).dispatchEvent('click');
  await expect(getSheet(page, 'Kigoma')).toBeInViewport();
  await captureScreen(page, 'map-card-quake');
});

test('map-zooms', async ({ page }) => {
  test.slow();
  await openProMap(page);
  await openFeatureCard(page, 'Natanz');
  await closeSheet(page);

  for (const zoom of [5, 6, 7]) {
    await captureScreen(page, `map-zoom-${zoom}`);
    await zoomIn(page);
  }
});

test('map-tiles', async ({ page }) => {
  await page.route(/\.tilepack/, () => {});
  await page.goto('/map');
  await expect(getVisibleText(page, 'Preparing the map')).toBeVisible();
  await captureScreen(page, 'map-preparing');

  await page.route(/\.tilepack/, (route) => route.abort());
  await page.reload();
  await expect(getVisibleText(page, 'Could not prepare the map')).toBeVisible();
  await captureScreen(page, 'map-failed');
});
