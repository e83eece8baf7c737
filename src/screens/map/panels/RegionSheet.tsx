import { useTranslation } from 'react-i18next';

import { type Region, REGIONS } from '@/api/types';
import { LinkRow } from '@/components/rows/LinkRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/Sheet';
import { joinDetails } from '@/utils/text';

import type { MapItem } from '../mapItems';

interface RegionRowProps {
  region: Region;
  items: MapItem[];
  onSelect: (region: Region) => void;
}

function RegionRow({ region, items, onSelect }: RegionRowProps) {
  const { t } = useTranslation();
  const regionItems = items.filter((item) => item.region === region);
  const conflictCount = regionItems.filter((item) => item.layer === 'conflict').length;
  const storyCount = regionItems.filter((item) => item.layer === 'story').length;

  return (
    <LinkRow
      title={t(`common.regions.${region}`)}
      subtitle={joinDetails(
        t('map.regionSheet.conflictCount', { count: conflictCount }),
        storyCount > 0 && t('map.regionSheet.storyCount', { count: storyCount }),
      )}
      onPress={() => onSelect(region)}
    />
  );
}

interface RegionSheetProps extends Omit<RegionRowProps, 'region'> {
  isOpen: boolean;
  onClose: () => void;
}

export function RegionSheet({ isOpen, onClose, ...row }: RegionSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.regionSheet.title')} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        {REGIONS.map((region) => (
          <RegionRow key={region} region={region} {...row} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
