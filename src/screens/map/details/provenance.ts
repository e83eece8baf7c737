import { t } from 'i18next';

import type { Position } from '@/utils/mercator';
import { joinDetails } from '@/utils/text';
import { formatUtcDate } from '@/utils/time';

import { type Feature, isPointItem } from '../mapItems';

/** "26.57°N 56.25°E" */
function formatPosition([longitude, latitude]: Position): string {
  const latitudeText = `${Math.abs(latitude).toFixed(2)}°${latitude < 0 ? 'S' : 'N'}`;
  return `${latitudeText} ${Math.abs(longitude).toFixed(2)}°${longitude < 0 ? 'W' : 'E'}`;
}

/** Gives coordinates only where the geometry is exact, and otherwise says what it stands for. */
export function describeGeometry(feature: Feature): string {
  if (feature.layer === 'conflict') return t('map.card.conflictArea');
  if (!isPointItem(feature)) return t('map.card.schematicRoute');
  const isCountryLevel =
    feature.layer === 'cyber' || (feature.layer === 'movement' && feature.precision === 'country');
  return isCountryLevel ? t('map.card.countryPin') : formatPosition(feature.geometry.coordinates);
}

export function describeSource(feature: Feature): string {
  if (feature.layer === 'quake') return t('map.card.source', { source: t('map.card.quakeSource') });
  if (feature.layer === 'movement' && feature.newsId) {
    return t('map.card.source', { source: feature.source });
  }
  return feature.checkedAt
    ? t('map.card.checked', { date: formatUtcDate(feature.checkedAt), source: feature.source })
    : joinDetails(
        t('map.card.unchecked'),
        t('map.card.updated', { date: formatUtcDate(feature.updatedAt) }),
      );
}
