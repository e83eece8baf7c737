import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildPickedFile,
  buildSavedNews,
  createAppWithSavedItems,
} from '@dev/testing/savedFixtures';

import { formatBackup } from './backupFile';

const EXPORTED_AT = '2027-01-09T12:00:00.000Z';

async function openSheet(items) {
  const app = await createAppWithSavedItems(items);
  await app.launchAt('saved');
  fireEvent.press(screen.getByLabelText('Export and import'));
  await screen.findByText('Import a backup');
  return { ...app, sharing: jest.mocked(app.dependencies.sharing) };
}

function importFile(app, content) {
  app.sharing.pickFile.mockResolvedValue(buildPickedFile(content));
  fireEvent.press(screen.getByText('Import a backup'));
}

test.each([
  ['Export a brief', 'watchfloor-brief-2027-01-09.md', 'text/markdown'],
  ['Export a backup', 'watchfloor-backup-2027-01-09.json', 'application/json'],
])('%s shares a dated file with the notes', async (label, name, mimeType) => {
  const app = await openSheet([buildSavedNews({}, { note: 'Verify this' })]);

  fireEvent.press(screen.getByText(label));

  expect(app.sharing.shareFile).toHaveBeenCalledWith({
    name,
    mimeType,
    content: expect.stringContaining('Verify this'),
  });
});

test('a failed export is shown', async () => {
  const app = await openSheet([buildSavedNews()]);
  app.sharing.shareFile.mockRejectedValue(new Error('ENOSPC'));

  fireEvent.press(screen.getByText('Export a backup'));

  expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
});

test('an import into an empty list reports the added items', async () => {
  const app = await openSheet([]);

  importFile(app, formatBackup([buildSavedNews(), buildSavedNews()], EXPORTED_AT));

  expect(await screen.findByText('2 items added.')).toBeOnTheScreen();
});

test('an import names the item whose notes do not fit together', async () => {
  const item = buildSavedNews({ title: 'Port closed' }, { note: 'a'.repeat(300) });
  const app = await openSheet([item]);

  importFile(app, formatBackup([{ ...item, note: 'b'.repeat(300) }], EXPORTED_AT));

  expect(await screen.findByText(/so keep that file\.\s+“Port closed”$/)).toBeOnTheScreen();
});

test('one invalid item stops the whole import and is named', async () => {
  const app = await openSheet([]);
  const items = [buildSavedNews(), buildSavedNews({ url: 'javascript:void(0)' })];

  importFile(app, formatBackup(items, EXPORTED_AT));

  expect(await screen.findByText(/^Item 2 has a link that is not an http/)).toBeOnTheScreen();
  expect(await app.listNotes()).toEqual([]);
});
