import { getButton, getVisibleText, openTab, swipeElement } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards } from '../support/news';
import { getSegment } from '../support/saved';

test('acceptance 3: a saved article is listed, and a swipe archives it', async ({ page }) => {
  await page.goto('/feed');
  await getNewsCards(page).first().tap();
  await getButton(page, 'Save').tap();
  const title = await page.getByRole('heading').first().innerText();
  const card = getNewsCards(page).filter({ hasText: title });

  async function runSwipeAction(name: string) {
    await swipeElement(card, { x: -150 });
    await getButton(page, name).tap();
  }

  await getButton(page, 'Back').tap();
  await openTab(page, 'Saved');
  await expect(getSegment(page, 'Saved')).toHaveText('Saved · 1');
  await runSwipeAction('Archive');
  await expect(card).toBeHidden();
  await getSegment(page, 'Archived').tap();
  await expect(card).toBeVisible();

  await runSwipeAction('Unarchive');
  await expect(getVisibleText(page, 'Nothing archived')).toBeVisible();

  await getSegment(page, 'Saved').tap();
  await runSwipeAction('Delete');
  await getButton(page.getByRole('dialog'), 'Delete').tap();
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
});
