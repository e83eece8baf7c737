import * as v from 'valibot';

import type { SavedItem } from '@/database/savedItems';
import type { PickedFile } from '@/device/sharing.types';

import { type BackupItem, BackupItemSchema } from './backupSchema';

const BACKUP_FORMAT = 'watchfloor-saved-items';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

const EnvelopeSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.number(),
  items: v.array(v.unknown()),
});

type BackupErrorCode =
  | 'tooLarge'
  | 'notUtf8'
  | 'notJson'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidItem'
  | 'invalidLink'
  | 'noteTooLong';

/** `itemNumber` counts from 1, and is 0 when the fault is in the file as a whole. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly itemNumber = 0,
    readonly fieldPath = '',
  ) {
    super(`Invalid backup: code=${code} itemNumber=${itemNumber} fieldPath=${fieldPath}`);
  }
}

export function formatBackup(items: SavedItem[], exportedAt: string): string {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    items: items.map(({ id: _id, refId: _refId, ...item }) => item),
  };
  return JSON.stringify(backup, null, 2);
}

function parseJson(bytes: ArrayBuffer): unknown {
  try {
    // Without `fatal`, a file in another encoding would import with damaged notes.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(new Uint8Array(bytes)));
  } catch (error) {
    throw new BackupError(error instanceof SyntaxError ? 'notJson' : 'notUtf8');
  }
}

function parseItem(value: unknown, index: number): BackupItem {
  const result = v.safeParse(BackupItemSchema, value, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const fieldPath = v.getDotPath(issue) ?? 'kind';
  const itemNumber = index + 1;
  if (fieldPath.endsWith('.url')) throw new BackupError('invalidLink', itemNumber);
  if (issue.type === 'max_length') throw new BackupError('noteTooLong', itemNumber);
  throw new BackupError('invalidItem', itemNumber, fieldPath);
}

/** Throws a `BackupError` unless the whole of `file` is valid. */
export async function readBackup(file: PickedFile): Promise<BackupItem[]> {
  if (file.size > MAX_BACKUP_MEGABYTES * 1_000_000) throw new BackupError('tooLarge');
  const envelope = v.safeParse(EnvelopeSchema, parseJson(await file.arrayBuffer()));
  if (!envelope.success) throw new BackupError('notBackup');
  if (envelope.output.version > BACKUP_VERSION) throw new BackupError('newerVersion');
  return envelope.output.items.map(parseItem);
}
