import { getButton, getVisibleText, swipeElement } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getHeadlines, getSheet, openFeatureCard, openMap } from '../support/map';
import { getNewsCards, publishItem, searchNews } from '../support/news';

test('Related news opens the feed filtered to the region of the feature', async ({ page }) => {
  await openMap(page);
  await expect(getButton(page, /^Earthquake\. .* Bandar Abbas/)).toBeAttached();
  await getButton(page, 'Maritime chokepoint. Strait of Hormuz').tap();
  // Sample quakes lie under the same marker.
  await getButton(getSheet(page, /at this spot$/), /^Strait of Hormuz/).tap();

  await getButton(page, 'Related news').tap();

  await expect(page.getByRole('radio', { name: 'Middle East' })).toBeChecked();
  await expect(getNewsCards(page).first()).toContainText('Middle East');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Show on map pins an item that is not a breaking story', async ({ page }) => {
  const title = 'Mongolia opens a national map library';
  await publishItem(page, { title });
  await page.goto('/feed');
  await searchNews(page, title);
  await getVisibleText(page, title).tap();

  await getButton(page, /^Show on map/).tap();

  await expect(getButton(page, `Low story. ${title}`)).toBeInViewport();
  const headline = getButton(getHeadlines(page), new RegExp(`^${title}`));
  await expect(headline).toContainText('Mongolia · country-level');
});

test('a swipe on the headline card shows the next story', async ({ page }) => {
  await openMap(page);

  await swipeElement(getButton(getHeadlines(page), /^Story 1 of/), { x: -280 });

  await expect(getButton(getHeadlines(page), /^Story 2 of/)).toBeInViewport();
});

test('a long card scrolls to its source', async ({ page }) => {
  await openMap(page);
  await openFeatureCard(page, 'Suez Canal');
  const card = getSheet(page, 'Suez Canal');

  await swipeElement(card.getByText('Cables within 100 km'), { y: -300 });

  await expect(card.getByText(/^Checked /)).toBeInViewport();
});
