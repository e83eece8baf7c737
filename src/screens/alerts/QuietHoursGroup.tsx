import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useTimeZone } from '@/hooks/useTimeZone';
import {
  updateAlertSettings,
  updateQuietHours,
  useAlertSettingsStore,
} from '@/stores/alertSettingsStore';

import { Footnote } from './Footnote';
import { formatMinuteOfDay } from './formatMinuteOfDay';
import { QuietTimeRow } from './QuietTimeRow';

export function QuietHoursGroup() {
  const { t } = useTranslation();
  const { hasQuietHours, quietHours } = useAlertSettingsStore();
  const timeZone = useTimeZone().replaceAll('_', ' ');
  const range = t('alerts.quietHours.range', {
    start: formatMinuteOfDay(quietHours.startMinute),
    end: formatMinuteOfDay(quietHours.endMinute),
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="moon" />}
          title={t('alerts.quietHours.title')}
          subtitle={hasQuietHours ? range : t('alerts.quietHours.hint')}
          isOn={hasQuietHours}
          onChange={(isOn) => updateAlertSettings({ hasQuietHours: isOn })}
        />
        {hasQuietHours && <QuietTimeRow field="startMinute" />}
        {hasQuietHours && <QuietTimeRow field="endMinute" />}
        {hasQuietHours && (
          <SwitchRow
            title={t('alerts.quietHours.allowCritical')}
            subtitle={t('alerts.quietHours.allowCriticalHint')}
            isOn={quietHours.allowsCritical}
            onChange={(allowsCritical) => updateQuietHours({ allowsCritical })}
          />
        )}
      </RowGroup>
      {hasQuietHours && <Footnote>{t('alerts.quietHours.note', { timeZone })}</Footnote>}
    </>
  );
}
