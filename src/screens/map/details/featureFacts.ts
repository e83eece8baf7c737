import { t } from 'i18next';

import type { map } from '@/i18n/en/map';
import { formatTimeAgo, formatUtcDateTime } from '@/utils/time';

import type { Feature } from '../mapItems';

type FactName = keyof typeof map.facts;
type FactValues = Partial<Record<FactName, string | number | null>>;

/** These are sentences or lists, and take a whole line. */
const LONG_FACTS: FactName[] = ['aliases', 'attribution', 'landings', 'parties', 'targets'];

interface Fact {
  label: string;
  value: string;
  isLong: boolean;
}

function formatKilometres(value: number | null): string | null {
  return value === null ? null : t('map.kilometres', { value: Math.round(value) });
}

function getFactValues(feature: Feature): FactValues {
  switch (feature.layer) {
    case 'conflict':
      return {
        intensity: t(`map.intensities.${feature.intensity}`),
        since: feature.startYear,
        parties: feature.parties.join(', '),
      };
    case 'base':
      return {
        operator: feature.operator,
        host: feature.host,
        branch: t(`map.branches.${feature.branch}`),
      };
    case 'chokepoint':
      return { oilFlow: feature.oilFlowMbd && t('map.oilFlow', { value: feature.oilFlowMbd }) };
    case 'quake':
      return {
        magnitude: feature.magnitude.toFixed(1),
        depth: formatKilometres(feature.depthKm),
        time: formatUtcDateTime(feature.occurredAt),
      };
    case 'nuclear':
      return { country: feature.country, status: t(`map.statuses.${feature.status}`) };
    case 'pipeline':
      return {
        capacity: feature.capacity ?? t('map.unknownCapacity'),
        length: formatKilometres(feature.lengthKm),
        status: t(`map.statuses.${feature.status}`),
      };
    case 'cable':
      return {
        length: formatKilometres(feature.lengthKm),
        landingCount: feature.landings.length,
        inService: feature.inServiceYear,
        landings: feature.landings
          .map(({ name, countryCode }) => `${name} (${countryCode})`)
          .join(', '),
      };
    case 'cyber':
      return {
        attributedCountry: feature.country,
        mitreId: feature.mitreId,
        attribution: feature.attribution,
        aliases: feature.aliases.join(', '),
        targets: feature.targets.join(', '),
      };
    case 'movement':
      return {
        operator: feature.operator,
        since: feature.startYear,
        reported: feature.occurredAt && formatUtcDateTime(feature.occurredAt),
      };
    case 'energy':
      return { country: feature.country, capacity: feature.capacity };
  }
}

/** Lists the fields of the feature's own layer, without those that have no value. */
export function listFacts(feature: Feature): Fact[] {
  const values = getFactValues(feature);
  return (Object.keys(values) as FactName[])
    .filter((name) => values[name])
    .map((name) => ({
      label: t(`map.facts.${name}`),
      value: String(values[name]),
      isLong: LONG_FACTS.includes(name),
    }));
}

export function getDescription(feature: Feature, now: number): string {
  if (feature.layer !== 'quake') return feature.description;
  return t('map.card.quakeDescription', {
    magnitude: feature.magnitude.toFixed(1),
    eventType: feature.eventType,
    timeAgo: formatTimeAgo(feature.occurredAt, now),
  });
}
