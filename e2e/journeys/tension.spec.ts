import { getButton, swipeElement } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards, publishItem } from '../support/news';
import { getScoreChart, getTierCard, openPair, openTensionAsPro } from '../support/tension';

test.beforeEach(({ page }) => openTensionAsPro(page));

test('acceptance 11: the tier is 4 when one pair scores 82', async ({ page }) => {
  await expect(getButton(page, /^Iran – Israel\. Score 82 of 100/)).toBeVisible();
  await expect(getTierCard(page).getByText('4', { exact: true })).toBeVisible();
  await expect(getTierCard(page)).toHaveAccessibleName(/^Global alert tier 4 of 5, Severe/);
});

test('a published item raises its pair on the open screen', async ({ page }) => {
  await expect(getButton(page, /^China – Vietnam\. Score 0 /)).toBeVisible();

  await publishItem(page, { title: 'Vietnam lodges protest with China over survey ship' });

  await expect(getButton(page, /^China – Vietnam\. Score 2 /)).toBeVisible();
});

test('a sideways drag scrubs the chart', async ({ page }) => {
  await openPair(page, 'Iran – Israel');

  await swipeElement(getScoreChart(page), { x: 160 });

  await expect(getScoreChart(page)).toContainText('Today · 82');
});

test('a vertical drag on the chart scrolls the screen and selects no day', async ({ page }) => {
  await openPair(page, 'Iran – Israel');
  await expect(getNewsCards(page).first()).toBeVisible();

  await swipeElement(getScoreChart(page), { y: -200 });

  await expect(page.getByRole('group', { name: /^Score 82/ })).not.toBeInViewport();
  await expect(getScoreChart(page)).not.toContainText('·');
});

test('related news opens its article', async ({ page }) => {
  await openPair(page, 'Iran – Israel');

  await getNewsCards(page).first().tap();

  await expect(
    page.getByRole('heading', { name: /^Airstrike reported near Isfahan/ }),
  ).toBeVisible();
});
