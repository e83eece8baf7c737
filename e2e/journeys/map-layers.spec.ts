import { getButton } from '../support/app';
import { completePurchase } from '../support/billing';
import { expect, test } from '../support/fixtures';
import {
  closeSheet,
  getSheet,
  openFeatureCard,
  openMap,
  openProMap,
  tapRoute,
} from '../support/map';

test('acceptance 5: the cables layer is locked for a free user and opens the paywall', async ({
  page,
}) => {
  await openMap(page);
  await getButton(page, 'Layers').tap();
  const cablesRow = getButton(page, 'Subsea cables, locked. Unlock with Pro');
  await expect(cablesRow.getByText('PRO')).toBeVisible();
  await expect(page.getByTestId(/^cable-/)).toHaveCount(0);

  await cablesRow.tap();

  await expect(getButton(page, /^Subscribe for/)).toBeVisible();
  await completePurchase(page);
  await expect(page.getByTestId('cable-sea-me-we-4').first()).toBeAttached();
});

test('acceptance 6: a tap on a cable shows its vulnerability score', async ({ page }) => {
  await openProMap(page);
  await openFeatureCard(page, 'Greenland Connect');
  await closeSheet(page);

  await tapRoute(page, 'cable-greenland-connect', 10);

  const card = getSheet(page, 'Greenland Connect');
  await expect(card.getByLabel('Vulnerability 24 out of 100')).toBeInViewport();
});
