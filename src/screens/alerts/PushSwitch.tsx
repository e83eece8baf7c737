import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useDependencies } from '@/dependencies';
import { updateAlertSettings, useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { showNotice } from '@/utils/notices';

import { PermissionCard } from './PermissionCard';

export function PushSwitch() {
  const { t } = useTranslation();
  const { notifications } = useDependencies();
  const status = useAlertSettingsStore((state) => state.status);

  const permissionRequest = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess(isGranted) {
      if (!isGranted && status === 'denied') {
        showNotice('warning', t('alerts.permission.stillDenied'));
      }
      updateAlertSettings({ status: isGranted ? 'on' : 'denied' });
    },
    onError: () => showNotice('danger', t('alerts.permission.requestFailed')),
  });

  function handleChange(isOn: boolean): void {
    if (isOn) permissionRequest.mutate();
    else updateAlertSettings({ status: 'off' });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="notifications" />}
          title={t('alerts.push.title')}
          subtitle={t('alerts.push.hint')}
          isOn={status === 'on' || permissionRequest.isPending}
          onChange={handleChange}
        />
      </RowGroup>
      {status === 'denied' && <PermissionCard />}
    </>
  );
}
