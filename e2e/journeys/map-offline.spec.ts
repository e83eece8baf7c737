import { getButton, getVisibleText, openTab, setScenario } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getSheet, openFeatureCard, openMap } from '../support/map';

test('offline, the map shows its tiles, layers and cached quakes, and search works', async ({
  page,
}) => {
  const quakeMarker = getButton(page, /^Earthquake\. /).first();
  await openMap(page);
  await expect(quakeMarker).toBeAttached();
  // SQLite runs statements in order, so a finished read shows that the cache write has ended.
  await openTab(page, 'Saved');
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
  await setScenario(page, 'connection', 'offline');

  await page.goto('/map');

  await expect(getVisibleText(page, 'Offline — showing cached data')).toBeVisible();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expect(page.getByTestId('conflict-ukraine').first()).toBeVisible();
  await expect(quakeMarker).toBeAttached();
  await openFeatureCard(page, 'Ramstein');
  await expect(getSheet(page, 'Ramstein')).toContainText('Air base · Europe');
});
