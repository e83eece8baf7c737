import { THREAT_ICONS } from '@/components/badges/ThreatBadge';
import { IconTile } from '@/components/IconTile';
import { LinkRow } from '@/components/rows/LinkRow';
import { joinDetails } from '@/utils/text';
import { formatUtcDay } from '@/utils/time';

import { getSubtitle, getTypeLabel } from './itemLabels';
import { LayerTile } from './LayerTile';
import type { MapItem } from './mapItems';

const TILE_SIZE = 36;

/** Prefers what tells the item from its neighbours in a list. */
function getRowSubtitle(item: MapItem): string {
  const typeLabel = getTypeLabel(item);
  switch (item.layer) {
    case 'quake':
      return joinDetails(typeLabel, `M${item.magnitude.toFixed(1)}`, formatUtcDay(item.occurredAt));
    case 'cyber':
      return joinDetails(item.country, item.aliases.join(', '));
    case 'base':
      return joinDetails(typeLabel, item.host);
    case 'nuclear':
    case 'energy':
      return joinDetails(typeLabel, item.country);
    default:
      return getSubtitle(item);
  }
}

export function ItemRow({ item, onPress }: { item: MapItem; onPress: () => void }) {
  const tile =
    item.layer === 'story' ? (
      <IconTile
        icon={THREAT_ICONS[item.newsItem.threat]}
        color={item.newsItem.threat}
        size={TILE_SIZE}
      />
    ) : (
      <LayerTile layer={item.layer} size={TILE_SIZE} />
    );
  return (
    <LinkRow title={item.name} subtitle={getRowSubtitle(item)} leading={tile} onPress={onPress} />
  );
}
