import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Region, REGIONS } from '@/api/types';
import { GenerateReportButton } from '@/components/buttons/GenerateReportButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';

import { ReportHeading } from './ReportHeading';

interface RegionChoiceProps {
  initialRegion?: Region;
  onGenerate: (region: Region) => void;
}

export function RegionChoice({ initialRegion = 'middle_east', onGenerate }: RegionChoiceProps) {
  const { t } = useTranslation();
  const [selectedRegion, setSelectedRegion] = useState(initialRegion);

  return (
    <>
      <ScreenScrollView>
        <ReportHeading
          title={t('report.chooseRegion.title')}
          caption={t('report.chooseRegion.message')}
        />
        <RowGroup>
          {REGIONS.map((region) => (
            <ChoiceRow
              key={region}
              role="radio"
              title={t(`common.regions.${region}`)}
              isSelected={region === selectedRegion}
              onPress={() => setSelectedRegion(region)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      <ActionBar>
        <GenerateReportButton onGenerate={() => onGenerate(selectedRegion)} />
      </ActionBar>
    </>
  );
}
