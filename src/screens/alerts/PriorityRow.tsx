import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/badges/ProBadge';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { LinkRow } from '@/components/rows/LinkRow';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useIsPro } from '@/hooks/useEntitlement';
import { updateAlertSettings, useAlertSettingsStore } from '@/stores/alertSettingsStore';

export function PriorityRow({ onUpgrade }: { onUpgrade: () => void }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const hasPriority = useAlertSettingsStore((state) => state.hasPriority);
  const row = {
    leading: <IconTile icon="rocket" />,
    title: t('alerts.priority.title'),
    titleAccessory: <ProBadge />,
  };

  if (!isPro) {
    return (
      <LinkRow
        {...row}
        subtitle={t('alerts.priority.lockedHint')}
        trailing={<Icon name="lock-closed" size={18} color="textTertiary" />}
        onPress={onUpgrade}
      />
    );
  }
  return (
    <SwitchRow
      {...row}
      subtitle={t('alerts.priority.hint')}
      isOn={hasPriority}
      onChange={(isOn) => updateAlertSettings({ hasPriority: isOn })}
    />
  );
}
