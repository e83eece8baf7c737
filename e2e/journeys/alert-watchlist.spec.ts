import {
  changePreference,
  enableAlerts,
  getFlashMessage,
  getSwitch,
  publishAndDrainOutbox,
  selectAllBreaking,
} from '../support/alerts';
import { getButton, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards, publishItem } from '../support/news';

const PUSHED_TITLE = 'Mauritania orders mobilisation of desert reserves';

test('following a country from an article leads to alerts for that country only', async ({
  page,
}) => {
  await publishItem(page, { title: 'Mauritania opens a new fishing terminal' });
  await page.goto('/alerts');
  await getSwitch(page, 'Only my watchlist').tap();
  await enableAlerts(page);
  await selectAllBreaking(page);
  await getButton(page, 'Back').tap();

  await openTab(page, 'Feed');
  await getNewsCards(page).filter({ hasText: 'fishing terminal' }).tap();
  await changePreference(page.getByLabel('Follow Mauritania'), '"countries":["MR"]');

  await publishAndDrainOutbox(page, 'Airstrike destroys an empty hangar in Laos');
  await publishAndDrainOutbox(page, PUSHED_TITLE);

  await expect(getFlashMessage(page, PUSHED_TITLE)).toBeVisible();
  await page.goto('/alerts/history');
  await expect(getNewsCards(page)).toHaveText([new RegExp(PUSHED_TITLE)]);
});
