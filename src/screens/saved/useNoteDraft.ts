import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { type SavedItem, updateSavedNote } from '@/database/savedItems';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSavedItemsMutation } from '@/hooks/useSavedItems';
import { showDialog } from '@/stores/dialogStore';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * The text in the note editor. It is saved after a pause in typing, however the user leaves the
 * screen, and when the app goes to the background, where timers stop.
 */
export function useNoteDraft({ id, note }: SavedItem): [string, (text: string) => void] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAppActive = useIsAppActive();
  const { mutate, mutateAsync, isPending } = useSavedItemsMutation(updateSavedNote);
  const [text, setText] = useState(note);
  // A second tap on Done during the save must not go back a second time.
  const isClosing = useRef(false);
  const trimmedText = text.trim();
  const hasChanges = trimmedText !== note;

  useEffect(() => {
    if (!hasChanges) return;
    const saveNote = () => mutate({ id, note: trimmedText });
    if (!isAppActive) {
      saveNote();
      return;
    }
    const timer = setTimeout(saveNote, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasChanges, id, isAppActive, mutate, trimmedText]);

  usePreventRemove(hasChanges || isPending, ({ data }) => {
    if (isClosing.current) return;
    isClosing.current = true;
    const closeScreen = () => navigation.dispatch(data.action);

    async function confirmDiscard(): Promise<void> {
      isClosing.current = false;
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

    mutateAsync({ id, note: trimmedText }).then(closeScreen, confirmDiscard);
  });

  return [text, setText];
}
