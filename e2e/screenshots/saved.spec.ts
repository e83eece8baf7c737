import {
  captureScreen,
  getButton,
  getVisibleText,
  openTab,
  setScenario,
  swipeElement,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { getNewsCards } from '../support/news';
import {
  exportSavedItems,
  getNoteField,
  getSegment,
  importBackup,
  saveNextFeedItem,
} from '../support/saved';

test('saved: empty', async ({ page }) => {
  await page.goto('/saved');
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'saved-empty');

  await setScenario(page, 'connection', 'offline');
  await getSegment(page, 'Archived').tap();
  await captureScreen(page, 'saved-archived-empty-offline');

  await importBackup(page, { name: 'a.md', mimeType: 'text/plain', buffer: Buffer.from('# A') });
  await expect(getVisibleText(page, 'Could not import this file')).toBeVisible();
  await captureScreen(page, 'saved-import-failed');
});

test('saved: items', async ({ page }) => {
  await page.goto('/feed');
  await saveNextFeedItem(page);
  await saveNextFeedItem(page);
  const title = await saveNextFeedItem(page);
  await openTab(page, 'Saved');

  await getButton(page, `More actions: ${title}`).tap();
  await expect(getButton(page, 'Archive')).toBeInViewport();
  await captureScreen(page, 'saved-actions');
  await getButton(page.getByRole('dialog'), 'Add note').tap();
  await getNoteField(page).fill('Check insurer notices before Monday’s brief');
  await captureScreen(page, 'saved-note');
  await getButton(page, 'Done').tap();
  await expect(getButton(page, /^Edit note/)).toBeVisible();
  await captureScreen(page, 'saved');

  const backupPath = await exportSavedItems(page, 'backup');
  await swipeElement(getNewsCards(page).first(), { x: -150 });
  await captureScreen(page, 'saved-swipe');
  await getButton(page, 'Delete').tap();
  await captureScreen(page, 'saved-delete');
  await getButton(page.getByRole('dialog'), 'Delete').tap();
  await importBackup(page, backupPath);
  await expect(getVisibleText(page, 'Backup imported')).toBeVisible();
  await captureScreen(page, 'saved-imported');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Search items and notes').tap();
  await page.getByRole('searchbox').fill('insurer');
  await captureScreen(page, 'saved-search');
  await page.getByRole('searchbox').fill('icebreaker');
  await captureScreen(page, 'saved-search-empty');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Export and import').tap();
  await expect(getButton(page, /^Import a backup/)).toBeInViewport();
  await captureScreen(page, 'saved-export');
});
