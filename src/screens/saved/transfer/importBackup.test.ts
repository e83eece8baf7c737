import { listSavedItems } from '@/database/savedItems';
import { buildSavedNews, createAppWithSavedItems } from '@dev/testing/savedFixtures';

import { importBackup } from './importBackup';

const ITEM = buildSavedNews();

test.each([
  ['', 'Backup', 'Backup'],
  ['Local', '', 'Local'],
  ['Same', 'Same', 'Same'],
  ['Local', 'Backup', 'Local\n\nBackup'],
  ['not safe', 'safe', 'not safe\n\nsafe'],
  ['First', 'First\nSecond', 'First\nSecond'],
])('local note %j and backup note %j merge to %j', async (localNote, backupNote, expected) => {
  const { database, listNotes } = await createAppWithSavedItems([{ ...ITEM, note: localNote }]);

  await importBackup(database, [{ ...ITEM, note: backupNote }]);

  expect(await listNotes()).toEqual([expected]);
});

test('the local note stays when the merged note would exceed 500 characters', async () => {
  const { database, listNotes } = await createAppWithSavedItems([{ ...ITEM, note: 'Local' }]);

  const result = await importBackup(database, [{ ...ITEM, note: 'b'.repeat(494) }]);

  expect(await listNotes()).toEqual(['Local']);
  expect(result.skippedNoteItems).toHaveLength(1);
});

test('a second import of the same backup changes nothing', async () => {
  const { database } = await createAppWithSavedItems([{ ...ITEM, note: 'Local' }]);
  const backupItems = [{ ...ITEM, note: 'Backup' }, buildSavedNews()];
  await importBackup(database, backupItems);

  expect(await importBackup(database, backupItems)).toEqual({
    addedCount: 0,
    existingCount: 2,
    mergedNoteCount: 0,
    skippedNoteItems: [],
  });
});

test('an existing item keeps its state', async () => {
  const { database } = await createAppWithSavedItems([ITEM]);

  await importBackup(database, [{ ...ITEM, state: 'archived', note: 'Backup' }]);

  expect(await listSavedItems(database)).toMatchObject([{ state: 'saved' }]);
});

test('an item that occurs twice in a backup keeps both notes', async () => {
  const { database, listNotes } = await createAppWithSavedItems([]);

  await importBackup(database, [
    { ...ITEM, note: 'First' },
    { ...ITEM, note: 'Second' },
  ]);

  expect(await listNotes()).toEqual(['First\n\nSecond']);
});

test('a write that fails on the last item rolls back the whole import', async () => {
  const { database, listNotes } = await createAppWithSavedItems([{ ...ITEM, note: 'Local' }]);
  await database.execAsync(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON saved_items WHEN new.note = 'Last'
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  const backupItems = [{ ...ITEM, note: 'Backup' }, buildSavedNews({}, { note: 'Last' })];

  await expect(importBackup(database, backupItems)).rejects.toThrow('disk full');

  expect(await listNotes()).toEqual(['Local']);
});
