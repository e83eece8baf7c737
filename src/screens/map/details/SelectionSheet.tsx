import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { useBackButton } from '@/hooks/useBackButton';
import { sizes } from '@/theme';

import { FeatureActions } from './FeatureActions';
import { FeatureDetails } from './FeatureDetails';
import { MapSheet } from './MapSheet';
import { getSubtitle } from '../itemLabels';
import { ItemRow } from '../ItemRow';
import { LayerTile } from '../LayerTile';
import type { Feature } from '../mapItems';
import type { MapSelection } from '../useMapSelection';

interface SelectionSheetProps {
  selection: MapSelection;
  features: Feature[];
  onUnlock: () => void;
}

/** The card of the selected feature or, until one is chosen, the list of the items under a tap. */
export function SelectionSheet({ selection, features, onUnlock }: SelectionSheetProps) {
  const { t } = useTranslation();
  const { feature, candidates, selectCandidate, clearSelection } = selection;
  const sheetProps = { onHeightChange: selection.setSheetHeight, onClose: clearSelection };
  const canReturnToList = feature !== undefined && candidates.length > 0;
  useBackButton(true, canReturnToList ? selectCandidate : clearSelection);

  function openRoute(routeId: string): void {
    const route = features.find(({ id }) => id === routeId);
    if (route) selection.focusItem(route);
    else onUnlock();
  }

  if (!feature) {
    const title = t('map.list.title', { count: candidates.length });
    return (
      <MapSheet {...sheetProps} title={title} subtitle={t('map.list.subtitle')}>
        {candidates.map((item) => (
          <ItemRow key={item.id} item={item} onPress={() => selectCandidate(item)} />
        ))}
      </MapSheet>
    );
  }

  const leading = canReturnToList ? (
    <IconButton
      icon="chevron-back"
      accessibilityLabel={t('common.back')}
      onPress={selectCandidate}
    />
  ) : (
    <LayerTile layer={feature.layer} size={sizes.touchTarget} />
  );
  return (
    <MapSheet
      {...sheetProps}
      title={feature.name}
      subtitle={getSubtitle(feature)}
      leading={leading}
      footer={<FeatureActions feature={feature} />}
    >
      <FeatureDetails feature={feature} onOpenRoute={openRoute} />
    </MapSheet>
  );
}
