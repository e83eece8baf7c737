import { buildSavedNews, createAppWithSavedItems } from '@dev/testing/savedFixtures';

import { migrateDatabase } from './database';
import { USER_MIGRATIONS } from './migrations';

async function failMigration() {
  const app = await createAppWithSavedItems([buildSavedNews({}, { note: 'Verify this' })]);
  const migrations = [...USER_MIGRATIONS, 'DROP TABLE saved_items; DROP TABLE missing_table;'];
  await expect(migrateDatabase(app.database, migrations)).rejects.toThrow('no such table');
  return app;
}

test('a migration that fails halfway costs no saved item', async () => {
  const { listNotes } = await failMigration();

  expect(await listNotes()).toEqual(['Verify this']);
});

test('a failed migration is not recorded as applied', async () => {
  const { database, listNotes } = await failMigration();

  await migrateDatabase(database, [
    ...USER_MIGRATIONS,
    'UPDATE saved_items SET note = upper(note)',
  ]);

  expect(await listNotes()).toEqual(['VERIFY THIS']);
});
