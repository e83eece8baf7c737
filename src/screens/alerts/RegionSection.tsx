import { useTranslation } from 'react-i18next';

import { REGIONS } from '@/api/types';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Section } from '@/components/Section';
import { updateAlertSettings, useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { toggleValue } from '@/utils/arrays';

import { Footnote, Warning } from './notes';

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
      {regions.length === 0 && <Warning>{t('alerts.regions.none')}</Warning>}
      {regions.length > 0 && !hasAllRegions && <Footnote>{t('alerts.regions.note')}</Footnote>}
    </Section>
  );
}
