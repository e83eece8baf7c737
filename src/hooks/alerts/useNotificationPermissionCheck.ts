import { t } from 'i18next';
import { useEffect } from 'react';

import { useDependencies } from '@/dependencies';
import { updateAlertSettings, useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { showNotice } from '@/utils/notices';

import { useIsAppActive } from '../useIsAppActive';

function applyPermission(isGranted: boolean): void {
  const { status } = useAlertSettingsStore.getState();
  if (status === 'denied' && isGranted) {
    updateAlertSettings({ status: 'on' });
    showNotice('success', t('alerts.permission.granted'));
  } else if (status === 'on' && !isGranted) {
    updateAlertSettings({ status: 'denied' });
    showNotice('warning', t('alerts.permission.withdrawn'));
  }
}

/** Follows changes made in system settings, at launch and on each return from the background. */
export function useNotificationPermissionCheck(): void {
  const { notifications } = useDependencies();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) void notifications.hasPermission().then(applyPermission);
  }, [isAppActive, notifications]);
}
