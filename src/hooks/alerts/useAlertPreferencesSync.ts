import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { AlertPreferences } from '@/api/alerts';
import { hasErrorCode } from '@/api/client';
import { useServices } from '@/services/appServices';
import { useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { useAlertSyncStore } from '@/stores/alertSyncStore';
import { useIsOffline } from '@/stores/connectionStore';

import { useAlertFilters } from './useAlertFilters';

const RETRY_DELAY_MS = 30_000;

const DISABLED_PREFERENCES: AlertPreferences = {
  enabled: false,
  threshold: 'critical',
  regions: [],
  priority: false,
};

function useAlertPreferences(): AlertPreferences {
  const { status, threshold, hasPriority } = useAlertSettingsStore();
  const filters = useAlertFilters();
  const enabledPreferences = useMemo(
    () => ({ enabled: true, threshold, priority: hasPriority, ...filters }),
    [filters, hasPriority, threshold],
  );
  return status === 'on' ? enabledPreferences : DISABLED_PREFERENCES;
}

/** Sends the preferences, one request at a time, until the server holds the current ones. */
export function useAlertPreferencesSync(): void {
  const { push } = useServices();
  const preferences = useAlertPreferences();
  const isSynced = useAlertSyncStore((state) => state.syncedJson === JSON.stringify(preferences));
  const isOffline = useIsOffline();

  const { mutate, isPending, error, variables } = useMutation({
    async mutationFn(sentPreferences: AlertPreferences) {
      // The server may apply a request whose response is lost.
      useAlertSyncStore.setState({ syncedJson: null });
      await push.setPrefs(sentPreferences);
      useAlertSyncStore.setState({ syncedJson: JSON.stringify(sentPreferences) });
    },
  });
  const isRejected = variables === preferences && !!error && !hasErrorCode(error, 'unreachable');
  const isWaitingToSync = !isSynced && (isOffline || isRejected);

  useEffect(() => useAlertSyncStore.setState({ isWaitingToSync }), [isWaitingToSync]);

  useEffect(() => {
    if (isSynced || isPending) return;
    const timer = setTimeout(() => mutate(preferences), isWaitingToSync ? RETRY_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [error, isPending, isSynced, isWaitingToSync, mutate, preferences]);
}
