import { randomUUID } from 'expo-crypto';

import { insertSavedItem, type SavedContent } from '@/database/savedItems';
import { triggerHaptic } from '@/utils/haptics';

import { useConfirmedDelete, useSavedItems, useSavedItemsMutation } from './useSavedItems';

interface SaveToggle {
  isSaved: boolean;
  toggleSaved: () => void;
}

export function useSaveToggle(content: SavedContent): SaveToggle {
  const refId = content.snapshot.id;
  const savedItem = useSavedItems().data?.find(
    (item) => item.kind === content.kind && item.refId === refId,
  );
  const insertMutation = useSavedItemsMutation(insertSavedItem);
  const confirmDelete = useConfirmedDelete();

  function toggleSaved(): void {
    if (savedItem) {
      void confirmDelete(savedItem);
      return;
    }
    triggerHaptic();
    const savedAt = new Date().toISOString();
    insertMutation.mutate({
      ...content,
      id: randomUUID(),
      refId,
      note: '',
      state: 'saved',
      savedAt,
    });
  }

  return { isSaved: savedItem !== undefined, toggleSaved };
}
