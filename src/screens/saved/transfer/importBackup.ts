import { randomUUID } from 'expo-crypto';

import type { Database } from '@/database/database';
import {
  listSavedItems,
  MAX_NOTE_LENGTH,
  type SavedContent,
  type SavedItem,
  upsertSavedItems,
} from '@/database/savedItems';

import type { BackupItem } from './backupSchema';

export interface ImportResult {
  addedCount: number;
  existingCount: number;
  mergedNoteCount: number;
  /** The items whose two notes together exceed `MAX_NOTE_LENGTH`. */
  skippedNoteItems: SavedItem[];
}

/** Compares whole lines, because "safe" is a different note from "not safe". */
function containsLines(text: string, lines: string): boolean {
  return lines.trim() === '' || `\n${text}\n`.includes(`\n${lines}\n`);
}

function mergeNotes(localNote: string, backupNote: string): string {
  if (containsLines(localNote, backupNote)) return localNote;
  if (containsLines(backupNote, localNote)) return backupNote;
  return `${localNote}\n\n${backupNote}`;
}

/** Adds `backupItems` to the saved items. An existing item keeps its snapshot, state and note. */
export async function importBackup(
  database: Database,
  backupItems: BackupItem[],
): Promise<ImportResult> {
  const getKey = ({ kind, snapshot }: SavedContent) => `${kind}:${snapshot.id}`;
  const itemsByKey = new Map((await listSavedItems(database)).map((item) => [getKey(item), item]));
  const changedItems: SavedItem[] = [];
  const result: ImportResult = {
    addedCount: 0,
    existingCount: 0,
    mergedNoteCount: 0,
    skippedNoteItems: [],
  };

  function stageItem(item: SavedItem): void {
    itemsByKey.set(getKey(item), item);
    changedItems.push(item);
  }

  for (const backupItem of backupItems) {
    const localItem = itemsByKey.get(getKey(backupItem));
    if (!localItem) {
      stageItem({ ...backupItem, id: randomUUID(), refId: backupItem.snapshot.id });
      result.addedCount += 1;
      continue;
    }

    result.existingCount += 1;
    const note = mergeNotes(localItem.note, backupItem.note);
    if (note.length > MAX_NOTE_LENGTH) {
      result.skippedNoteItems.push(localItem);
    } else if (note !== localItem.note) {
      stageItem({ ...localItem, note });
      result.mergedNoteCount += 1;
    }
  }

  await upsertSavedItems(database, changedItems);
  return result;
}
