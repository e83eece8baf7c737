import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { type SavedItem, updateSavedState } from '@/database/savedItems';
import { useConfirmedDelete, useSavedItemsMutation } from '@/hooks/useSavedItems';
import { triggerHaptic } from '@/utils/haptics';

export interface ItemAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** The actions that the swipe, the actions sheet and screen readers all offer. */
export function useItemActions(item: SavedItem): Record<'note' | 'archive' | 'delete', ItemAction> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stateMutation = useSavedItemsMutation(updateSavedState);
  const confirmDelete = useConfirmedDelete();
  const isArchived = item.state === 'archived';

  return {
    note: {
      label: t(item.note ? 'saved.note.edit' : 'saved.note.add'),
      icon: 'create',
      onPress: () => navigation.navigate('Note', { savedItemId: item.id }),
    },
    archive: {
      label: t(isArchived ? 'saved.unarchive' : 'saved.archive'),
      icon: isArchived ? 'arrow-undo' : 'archive',
      onPress() {
        triggerHaptic();
        stateMutation.mutate({ id: item.id, state: isArchived ? 'saved' : 'archived' });
      },
    },
    delete: {
      label: t('saving.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => void confirmDelete(item),
    },
  };
}
