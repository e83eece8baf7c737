import { useTranslation } from 'react-i18next';

import { REGIONS } from '@/api/types';
import { Chip } from '@/components/inputs/Chip';
import { ChipGroup } from '@/components/inputs/ChipGroup';
import { Section } from '@/components/layout/Section';
import { updateAlertSettings, useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { toggleValue } from '@/utils/arrays';

import { DeliveryWarning } from './DeliveryWarning';
import { Footnote } from './Footnote';

export function RegionSection() {
  const { t } = useTranslation();
  const regions = useAlertSettingsStore((state) => state.regions);
  const hasAllRegions = regions.length === REGIONS.length;
  const selectAllAction = {
    label: t('alerts.regions.selectAll'),
    onPress: () => updateAlertSettings({ regions: [...REGIONS] }),
  };

  return (
    <Section title={t('alerts.regions.title')} action={hasAllRegions ? undefined : selectAllAction}>
      <ChipGroup>
        {REGIONS.map((region) => (
          <Chip
            key={region}
            role="checkbox"
            label={t(`common.regions.${region}`)}
            icon={regions.includes(region) ? 'checkmark' : 'add'}
            isSelected={regions.includes(region)}
            onPress={() => updateAlertSettings({ regions: toggleValue(regions, region) })}
          />
        ))}
      </ChipGroup>
      {regions.length === 0 && <DeliveryWarning>{t('alerts.regions.none')}</DeliveryWarning>}
      {regions.length > 0 && !hasAllRegions && <Footnote>{t('alerts.regions.note')}</Footnote>}
    </Section>
  );
}
