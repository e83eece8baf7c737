import type { Page } from '@playwright/test';

import { getButton } from './app';
import { subscribeToPro } from './billing';
import { expect } from './fixtures';

function getMarkers(page: Page) {
  return page.getByTestId('map-marker');
}

export function getSheet(page: Page, title: string | RegExp) {
  return page.getByRole('dialog', { name: title });
}

export function getHeadlines(page: Page) {
  return page.getByRole('group', { name: 'Breaking stories' });
}

export async function openMap(page: Page) {
  await page.goto('/map');
  await expect(getMarkers(page).first()).toBeAttached();
  await expect(getHeadlines(page)).toBeVisible();
}

export async function openProMap(page: Page) {
  await subscribeToPro(page);
  await expect(page.getByTestId('cable-sea-me-we-4').first()).toBeAttached();
}

export async function searchMap(page: Page, query: string) {
  await getButton(page, 'Search the map').tap();
  await page.getByRole('searchbox').fill(query);
}

/** Opens the card of the feature whose name starts with `name`. */
export async function openFeatureCard(page: Page, name: string) {
  await searchMap(page, name);
  await getButton(page, new RegExp(`^${name}`))
    .first()
    .tap();
  await expect(getButton(getSheet(page, name), 'Related news')).toBeInViewport();
}

export async function closeSheet(page: Page) {
  await getButton(page.getByRole('dialog'), 'Close').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Taps `offsetY` points below the middle of the first drawn line of `featureId`. */
export async function tapRoute(page: Page, featureId: string, offsetY = 0) {
  const { x, y } = await page
    .getByTestId(featureId)
    .filter({ visible: true })
    .first()
    .evaluate((path: SVGPathElement) => {
      const middle = path.getPointAtLength(path.getTotalLength() / 2);
      const screenPoint = middle.matrixTransform(path.getScreenCTM()!);
      return { x: screenPoint.x, y: screenPoint.y };
    });
  await page.touchscreen.tap(x, y + offsetY);
}

export async function zoomIn(page: Page) {
  await page.locator('.map-view').press('+');
}
