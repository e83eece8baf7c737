import { getButton, getVisibleText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNoteField, saveNextFeedItem } from '../support/saved';

test('acceptance 4: a note stops at 500 characters', async ({ page }) => {
  const fullNote = '0123456789'.repeat(50);
  await page.goto('/feed');
  await saveNextFeedItem(page);
  await openTab(page, 'Saved');
  await getButton(page, 'Add note').tap();

  await getNoteField(page).tap();
  await page.keyboard.insertText(`${fullNote}x`);
  await page.keyboard.type('y');

  await expect(getNoteField(page)).toHaveValue(fullNote);
  await expect(getVisibleText(page, '500 / 500')).toBeVisible();
  await getButton(page, 'Done').tap();
  await expect(getButton(page, `Edit note: ${fullNote}`)).toBeVisible();
});
