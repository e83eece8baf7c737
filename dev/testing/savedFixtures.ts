import type { NewsItem } from '@/api/types';
import { migrateDatabase } from '@/database/database';
import { USER_DATABASE_NAME, USER_MIGRATIONS } from '@/database/migrations';
import {
  listSavedItems,
  type SavedContent,
  type SavedItem,
  upsertSavedItems,
} from '@/database/savedItems';
import type { PickedFile } from '@/device/sharing.types';

import { createTestApp } from './createTestApp';
import { buildNewsItem } from './newsFixtures';

type UserFields = Partial<Pick<SavedItem, 'id' | 'note' | 'state' | 'savedAt'>>;

export function buildSavedItem(content: SavedContent, fields: UserFields = {}): SavedItem {
  const refId = content.snapshot.id;
  const savedAt = '2027-01-09T11:00:00.000Z';
  return { id: `saved-${refId}`, refId, note: '', state: 'saved', savedAt, ...content, ...fields };
}

export function buildSavedNews(news: Partial<NewsItem> = {}, fields: UserFields = {}): SavedItem {
  return buildSavedItem({ kind: 'news', snapshot: buildNewsItem(news) }, fields);
}

export function buildPickedFile(content: string, encoding: BufferEncoding = 'utf8'): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content, encoding));
  return { size: bytes.length, arrayBuffer: async () => bytes.buffer };
}

/** A test app whose database already holds `items`. */
export async function createAppWithSavedItems(items: SavedItem[]) {
  const app = createTestApp();
  const database = await app.dependencies.openDatabase(USER_DATABASE_NAME);
  await migrateDatabase(database, USER_MIGRATIONS);
  await upsertSavedItems(database, items);

  const listNotes = async () => (await listSavedItems(database)).map((item) => item.note);
  const failWrites = () => database.execAsync('PRAGMA query_only = ON');
  return { ...app, database, listNotes, failWrites };
}
