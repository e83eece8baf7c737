import { screen } from '@testing-library/react-native';

import { migrateDatabase } from '@/database/database';
import { CACHE_DATABASE_NAME, CACHE_MIGRATIONS } from '@/database/migrations';
import { buildNewsItem, buildNewsPage } from '@dev/testing/newsFixtures';
import { buildSavedNews, createAppWithSavedItems } from '@dev/testing/savedFixtures';

async function createAppWithNote() {
  const app = await createAppWithSavedItems([buildSavedNews({}, { note: 'Verify this' })]);
  const cacheDatabase = await app.dependencies.openDatabase(CACHE_DATABASE_NAME);
  const warn = jest.spyOn(console, 'warn').mockClear().mockImplementation();
  return { ...app, cacheDatabase, warn };
}

test('a failed cache migration costs no saved item', async () => {
  const app = await createAppWithNote();
  await app.cacheDatabase.execAsync('PRAGMA query_only = ON');

  await app.launchAt('saved');

  expect(await screen.findByText('Verify this')).toBeOnTheScreen();
  expect(app.warn).toHaveBeenCalledWith('Starting without cache.db', expect.anything());
});

test('a failed cache write costs no saved item', async () => {
  const app = await createAppWithNote();
  await migrateDatabase(app.cacheDatabase, CACHE_MIGRATIONS);
  await app.cacheDatabase.execAsync('PRAGMA query_only = ON');
  app.server.setResponse('GET /news', buildNewsPage([buildNewsItem({ title: 'Talks resume' })]));
  await app.launchAt('feed');
  await screen.findByText('Talks resume');

  await app.launchAt('saved');

  expect(await screen.findByText('Verify this')).toBeOnTheScreen();
  expect(app.warn).toHaveBeenCalledWith(
    expect.stringMatching(/^Failed to cache/),
    expect.anything(),
  );
});
