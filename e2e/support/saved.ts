import type { FileChooser, Page } from '@playwright/test';

import { getButton } from './app';
import { expect } from './fixtures';

export function getSegment(page: Page, name: 'Saved' | 'Archived') {
  return page.getByRole('tablist').filter({ hasText: 'Archived' }).getByRole('tab', { name });
}

export function getNoteField(page: Page) {
  return page.getByRole('textbox', { name: 'Note' });
}

/** Saves the first unsaved item of the open Feed and returns its title. */
export async function saveNextFeedItem(page: Page) {
  const label = await getButton(page, /^Save: /)
    .first()
    .getAttribute('aria-label');
  const title = label!.replace('Save: ', '');
  await getButton(page, `Save: ${title}`).tap();
  await expect(getButton(page, `Remove from Saved: ${title}`)).toBeVisible();
  return title;
}

/** Writes `note` on the first saved item that has none. */
export async function addNote(page: Page, note: string) {
  await getButton(page, 'Add note').first().tap();
  await getNoteField(page).fill(note);
  await getButton(page, 'Done').tap();
  await expect(getNoteField(page)).toBeHidden();
}

/** Returns the path of the downloaded file. */
export async function exportSavedItems(page: Page, format: 'brief' | 'backup') {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export and import').tap();
  await getButton(page, new RegExp(`^Export a ${format}`)).tap();
  return (await download).path();
}

export async function importBackup(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Export and import').tap();
  await getButton(page, /^Import a backup/).tap();
  await (await fileChooser).setFiles(file);
}
