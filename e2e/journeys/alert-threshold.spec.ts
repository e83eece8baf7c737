import {
  enableAlerts,
  getFlashMessage,
  publishAndDrainOutbox,
  selectAllBreaking,
} from '../support/alerts';
import { getButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards, publishItem } from '../support/news';

const PUSHED_TITLE = 'Naval blockade closes the main harbour of Suriname';

test('acceptance 9: a High item is pushed only when the threshold is All breaking', async ({
  page,
}) => {
  await page.goto('/settings');
  await getButton(page, 'Alerts, Off').tap();
  await enableAlerts(page);
  await expect(page.getByRole('radio', { name: 'Critical only' })).toBeChecked();
  await publishAndDrainOutbox(page, 'Airstrike damages a disused quarry in Mozambique');

  await selectAllBreaking(page);
  await publishItem(page, { title: PUSHED_TITLE });

  await expect(getFlashMessage(page, PUSHED_TITLE)).toContainText('High · Americas');
  await getFlashMessage(page, PUSHED_TITLE).tap();
  await expect(page.getByRole('heading', { name: PUSHED_TITLE })).toBeVisible();

  await getButton(page, 'Back').tap();
  await getButton(page, 'Alert history').tap();
  await expect(getNewsCards(page)).toHaveText([new RegExp(PUSHED_TITLE)]);
});
