import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/database/database';
import { deleteSavedItem, listSavedItems, type SavedItem } from '@/database/savedItems';
import { useServices } from '@/services/appServices';
import { showDialog } from '@/stores/dialogStore';
import { showNotice } from '@/utils/notices';

const SAVED_ITEMS_KEY = ['savedItems'];

export function useSavedItems(): UseQueryResult<SavedItem[]> {
  const { userDatabase } = useServices();
  return useQuery({
    queryKey: SAVED_ITEMS_KEY,
    queryFn: () => listSavedItems(userDatabase),
    staleTime: Infinity,
  });
}

/** Runs writes to the saved items one at a time, reloads the list and reports a failure. */
export function useSavedItemsMutation<Variables, Result>(
  writeItems: (database: Database, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { t } = useTranslation();
  const { userDatabase, queryClient } = useServices();
  return useMutation({
    scope: { id: 'savedItems' },
    mutationFn: (variables: Variables) => writeItems(userDatabase, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_ITEMS_KEY }),
    onError: () => showNotice('danger', t('common.saveFailed')),
  });
}

/** Returns a function that deletes a saved item once the user has confirmed. */
export function useConfirmedDelete(): (item: SavedItem) => Promise<void> {
  const { t } = useTranslation();
  const deleteMutation = useSavedItemsMutation(deleteSavedItem);

  return async (item) => {
    const isConfirmed = await showDialog({
      title: t('saving.deleteTitle'),
      message: t(item.note ? 'saving.deleteMessageWithNote' : 'saving.deleteMessage'),
      confirmLabel: t('saving.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(item.id);
  };
}
