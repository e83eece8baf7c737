import { t } from 'i18next';

import { MAX_NOTE_LENGTH } from '@/database/savedItems';
import { useDependencies } from '@/dependencies';
import { useSavedItemsMutation } from '@/hooks/useSavedItems';
import { showDialog } from '@/stores/dialogStore';

import { BackupError, MAX_BACKUP_MEGABYTES, readBackup } from './backupFile';
import { importBackup, type ImportResult } from './importBackup';
import { getSavedTitle } from '../savedItemText';

function showImportResult(result: ImportResult): void {
  const { addedCount, existingCount, mergedNoteCount, skippedNoteItems } = result;
  const hasChanges = addedCount + mergedNoteCount > 0;
  const lines = [
    addedCount > 0 && t('saved.importResult.added', { count: addedCount }),
    existingCount > 0 && t('saved.importResult.existing', { count: existingCount }),
    mergedNoteCount > 0 && t('saved.importResult.mergedNotes', { count: mergedNoteCount }),
    skippedNoteItems.length > 0 &&
      `\n${t('saved.importResult.skippedNotes', { maxLength: MAX_NOTE_LENGTH })}`,
    ...skippedNoteItems.map((item) => `\n“${getSavedTitle(item)}”`),
  ];
  void showDialog({
    title: t(hasChanges ? 'saved.importResult.title' : 'saved.importResult.unchangedTitle'),
    message: lines.filter(Boolean).join('\n') || t('saved.importResult.empty'),
    confirmLabel: t('common.done'),
  });
}

function showImportFailure(error: unknown): void {
  const cause =
    error instanceof BackupError
      ? t(`saved.importFailure.${error.code}`, {
          itemNumber: error.itemNumber,
          fieldPath: error.fieldPath,
          maxLength: MAX_NOTE_LENGTH,
          maxMegabytes: MAX_BACKUP_MEGABYTES,
        })
      : t('saved.importFailure.storage');
  void showDialog({
    title: t('saved.importFailure.title'),
    message: `${cause} ${t('saved.importFailure.unchanged')}`,
    confirmLabel: t('common.ok'),
  });
}

/** Returns a function that asks for a backup file, imports it and reports the result. */
export function useImport(): () => Promise<void> {
  const { sharing } = useDependencies();
  const importMutation = useSavedItemsMutation(importBackup);

  return async () => {
    try {
      const file = await sharing.pickFile();
      if (file) showImportResult(await importMutation.mutateAsync(await readBackup(file)));
    } catch (error) {
      showImportFailure(error);
    }
  };
}
