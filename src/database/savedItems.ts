import type { NewsItem } from '@/api/types';

import type { Database } from './database';

/** A snapshot keeps the item readable after the server has deleted it. */
export type SavedContent = { kind: 'news'; snapshot: NewsItem };

export type SavedState = 'saved' | 'archived';

export type SavedItem = SavedContent & {
  id: string;
  refId: string;
  note: string;
  state: SavedState;
  savedAt: string;
};

type SavedItemRow = Omit<SavedItem, 'snapshot'> & { snapshot: string };

export async function listSavedItems(database: Database): Promise<SavedItem[]> {
  const rows = await database.getAllAsync<SavedItemRow>(
    `SELECT id, kind, ref_id AS refId, snapshot, note, state, saved_at AS savedAt
     FROM saved_items ORDER BY saved_at DESC`,
    [],
  );
  return rows.map((row) => ({ ...row, snapshot: JSON.parse(row.snapshot) }));
}

/** Does nothing when the same content is already saved. */
export async function insertSavedItem(database: Database, item: SavedItem): Promise<void> {
  await database.runAsync(
    `INSERT INTO saved_items (id, kind, ref_id, snapshot, note, state, saved_at)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (kind, ref_id) DO NOTHING`,
    [
      item.id,
      item.kind,
      item.refId,
      JSON.stringify(item.snapshot),
      item.note,
      item.state,
      item.savedAt,
    ],
  );
}

export async function deleteSavedItem(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM saved_items WHERE id = ?', [id]);
}
