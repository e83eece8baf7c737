import { t } from 'i18next';

import { joinDetails } from '@/utils/text';

import type { MapItem } from './mapItems';

export function getTypeLabel(item: MapItem): string {
  switch (item.layer) {
    case 'story':
      return t('map.types.story', { threat: t(`common.threats.${item.newsItem.threat}`) });
    case 'quake':
      // An open set: earthquake, explosion, quarry blast and others.
      return item.eventType.charAt(0).toUpperCase() + item.eventType.slice(1);
    case 'base':
      return t(`map.types.base.${item.branch}`);
    case 'nuclear':
      return t(`map.types.nuclear.${item.kind}`);
    case 'pipeline':
      return t(`map.types.pipeline.${item.kind}`);
    case 'movement':
      return t(`map.types.movement.${item.kind}`);
    case 'energy':
      return t(`map.types.energy.${item.kind}`);
    default:
      return t(`map.types.${item.layer}`);
  }
}

/** "Subsea cable · Middle East" */
export function getSubtitle(item: MapItem): string {
  return joinDetails(getTypeLabel(item), item.region && t(`common.regions.${item.region}`));
}
