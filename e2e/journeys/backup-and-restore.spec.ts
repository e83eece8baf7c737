import { readFile } from 'node:fs/promises';

import { getButton, getVisibleText, openTab, reinstallApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  addNote,
  exportSavedItems,
  getSegment,
  importBackup,
  saveNextFeedItem,
} from '../support/saved';

const NOTES = ['Check insurer notices\nbefore Monday’s "brief"', 'Côte d’Ivoire, غزة, 台湾 🚢'];

async function readBackupItems(path: string): Promise<{ note: string }[]> {
  return JSON.parse(await readFile(path, 'utf8')).items;
}

test('a backup restores every item and note after a reinstall', async ({ page }) => {
  await page.goto('/feed');
  const title = await saveNextFeedItem(page);
  await saveNextFeedItem(page);
  await openTab(page, 'Saved');
  for (const note of NOTES) await addNote(page, note);
  await getButton(page, `More actions: ${title}`).tap();
  await getButton(page, 'Archive').tap();
  await expect(getSegment(page, 'Archived')).toHaveText('Archived · 1');
  const backupPath = await exportSavedItems(page, 'backup');

  await reinstallApp(page);
  await openTab(page, 'Saved');
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
  await importBackup(page, backupPath);
  await expect(getVisibleText(page, '2 items added.')).toBeVisible();
  await getButton(page, 'Done').tap();

  await expect(getButton(page, /^Edit note: Check insurer notices/)).toBeVisible();
  const restoredItems = await readBackupItems(await exportSavedItems(page, 'backup'));
  expect(restoredItems.map((item) => item.note)).toEqual(NOTES);
  expect(restoredItems).toEqual(await readBackupItems(backupPath));
});
