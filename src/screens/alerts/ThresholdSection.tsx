import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type AlertThreshold, fetchAlertEstimate } from '@/api/alerts';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useAlertFilters } from '@/hooks/alerts/useAlertFilters';
import { useServices } from '@/services/appServices';
import { updateAlertSettings, useAlertSettingsStore } from '@/stores/alertSettingsStore';

import { Footnote } from './Footnote';

const CHOICES: { threshold: AlertThreshold; icon: IconName }[] = [
  { threshold: 'critical', icon: 'warning' },
  { threshold: 'all', icon: 'flash' },
];

export function ThresholdSection() {
  const { t } = useTranslation();
  const { api } = useServices();
  const selectedThreshold = useAlertSettingsStore((state) => state.threshold);
  const filters = useAlertFilters();
  const { data: estimate } = useQuery({
    queryKey: ['alerts', 'estimate', filters],
    queryFn: () => fetchAlertEstimate(api, filters),
    placeholderData: keepPreviousData,
  });

  return (
    <Section title={t('alerts.threshold.title')}>
      <RowGroup>
        {CHOICES.map(({ threshold, icon }) => (
          <ChoiceRow
            key={threshold}
            role="radio"
            leading={<IconTile icon={icon} />}
            title={t(`alerts.threshold.${threshold}.title`)}
            subtitle={
              estimate
                ? t('alerts.threshold.count', { count: estimate[threshold] })
                : t(`alerts.threshold.${threshold}.hint`)
            }
            isSelected={threshold === selectedThreshold}
            onPress={() => updateAlertSettings({ threshold })}
          />
        ))}
      </RowGroup>
      <Footnote>{t('alerts.threshold.note')}</Footnote>
    </Section>
  );
}
