import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowLabel, Row } from '@/components/rows/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { updateQuietHours, useAlertSettingsStore } from '@/stores/alertSettingsStore';

import { formatMinuteOfDay } from './formatMinuteOfDay';
import { HourGrid } from './HourGrid';

/** The start or the end of quiet hours, with the sheet that changes it. */
export function QuietTimeRow({ field }: { field: 'startMinute' | 'endMinute' }) {
  const { t } = useTranslation();
  const quietHours = useAlertSettingsStore((state) => state.quietHours);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`alerts.quietHours.${field}.label`);
  const time = formatMinuteOfDay(quietHours[field]);

  function selectMinute(minute: number): void {
    updateQuietHours({ [field]: minute });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={getRowLabel({ title, subtitle: time })}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row
          title={title}
          trailing={
            <Text weight="semibold" color="link" isTabular>
              {time}
            </Text>
          }
        />
      </Touchable>
      <Sheet
        title={t(`alerts.quietHours.${field}.sheetTitle`)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <HourGrid
          selectedMinute={quietHours[field]}
          // An equal start and end would be an empty interval.
          disabledMinute={field === 'startMinute' ? quietHours.endMinute : quietHours.startMinute}
          onSelect={selectMinute}
        />
      </Sheet>
    </>
  );
}
