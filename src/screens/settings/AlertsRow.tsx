import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { LinkRow } from '@/components/rows/LinkRow';
import { useAlertSettingsStore } from '@/stores/alertSettingsStore';

export function AlertsRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { status, threshold } = useAlertSettingsStore();

  return (
    <LinkRow
      leading={<IconTile icon="notifications" />}
      title={t('alerts.title')}
      subtitle={t(
        status === 'on' ? `alerts.threshold.${threshold}.title` : `alerts.status.${status}`,
      )}
      onPress={onPress}
    />
  );
}
