import type { SituationReport } from '@/api/reports';
import type { NewsItem } from '@/api/types';

import type { Database } from './database';

export const MAX_NOTE_LENGTH = 500;

/** A snapshot keeps the item readable after the server has deleted it. */
export type SavedContent =
  { kind: 'news'; snapshot: NewsItem } | { kind: 'report'; snapshot: SituationReport };

export const SAVED_STATES = ['saved', 'archived'] as const;
export type SavedState = (typeof SAVED_STATES)[number];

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

/**
 * Inserts the new `items` and sets the note of the existing ones. One statement makes it atomic:
 * `withTransactionAsync` would also roll back unrelated writes on the same connection.
 */
export async function upsertSavedItems(database: Database, items: SavedItem[]): Promise<void> {
  await database.runAsync(
    `INSERT INTO saved_items (id, kind, ref_id, snapshot, note, state, saved_at)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'refId', value -> 'snapshot',
            value ->> 'note', value ->> 'state', value ->> 'savedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET note = excluded.note`,
    [JSON.stringify(items)],
  );
}

export async function updateSavedNote(
  database: Database,
  { id, note }: Pick<SavedItem, 'id' | 'note'>,
): Promise<void> {
  await database.runAsync('UPDATE saved_items SET note = ? WHERE id = ?', [note, id]);
}

export async function updateSavedState(
  database: Database,
  { id, state }: Pick<SavedItem, 'id' | 'state'>,
): Promise<void> {
  await database.runAsync('UPDATE saved_items SET state = ? WHERE id = ?', [state, id]);
}

export async function deleteSavedItem(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM saved_items WHERE id = ?', [id]);
}
