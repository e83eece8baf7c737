import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { type SavedItem, updateSavedNote } from '@/database/savedItems';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSavedItemsMutation } from '@/hooks/useSavedItems';
import { showDialog } from '@/stores/dialogStore';

/**
 * The text in the note editor. It is saved however the user leaves the screen, and when the app
 * goes to the background, where the system may terminate it.
 */
export function useNoteDraft({ id, note }: SavedItem): [string, (text: string) => void] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAppActive = useIsAppActive();
  const { mutate: saveNote } = useSavedItemsMutation(updateSavedNote);
  const [text, setText] = useState(note);
  const trimmedText = text.trim();
  const hasChanges = trimmedText !== note;

  useEffect(() => {
    if (!isAppActive && hasChanges) saveNote({ id, note: trimmedText });
  }, [hasChanges, id, isAppActive, saveNote, trimmedText]);

  usePreventRemove(hasChanges, ({ data }) => {
    const closeScreen = () => navigation.dispatch(data.action);

    async function confirmDiscard(): Promise<void> {
      Keyboard.dismiss();
      const isConfirmed = await showDialog({
        title: t('saved.note.failedTitle'),
        message: t('saved.note.failedMessage'),
        confirmLabel: t('saved.note.discard'),
        cancelLabel: t('saved.note.keepEditing'),
        isDestructive: true,
      });
      if (isConfirmed) closeScreen();
    }

    saveNote({ id, note: trimmedText }, { onSuccess: closeScreen, onError: confirmDiscard });
  });

  return [text, setText];
}
