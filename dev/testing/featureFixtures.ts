import type { CatalogFeature, FeatureBundle } from '@/api/features';
import type { Quake } from '@/api/quakes';
import type { Schemas } from '@/api/types';
import type { Position } from '@/utils/mercator';

function buildCommonFields(name: string, proOnly: boolean) {
  return {
    id: name,
    name,
    proOnly,
    region: 'middle_east',
    description: `Why ${name} matters.`,
    updatedAt: '2027-01-02T00:00:00Z',
    source: 'Sample Atlas (location)',
    checkedAt: '2027-01-03',
  } as const;
}

export function buildBase(name: string, coordinates: Position): Schemas['BaseFeature'] {
  return {
    ...buildCommonFields(name, false),
    layer: 'base',
    geometry: { type: 'Point', coordinates },
    operator: 'United States',
    host: 'Qatar',
    branch: 'air',
  };
}

export function buildConflict(name: string, rings: Position[][]): Schemas['ConflictFeature'] {
  return {
    ...buildCommonFields(name, false),
    layer: 'conflict',
    geometry: { type: 'MultiPolygon', coordinates: [rings] },
    parties: ['Government', 'Rebels'],
    startYear: 2023,
    intensity: 'high',
  };
}

export function buildCable(name: string, lines: Position[][]): Schemas['CableFeature'] {
  return {
    ...buildCommonFields(name, true),
    layer: 'cable',
    geometry: { type: 'MultiLineString', coordinates: lines },
    lengthKm: 18_800,
    inServiceYear: 2005,
    landings: [
      { name: 'Suez', countryCode: 'EG' },
      { name: 'Mumbai', countryCode: 'IN' },
    ],
    vulnerability: 72,
    vulnerabilityParts: {
      chokepoints: { count: 3, score: 36, maxScore: 40 },
      conflicts: { count: 1, score: 12, maxScore: 30 },
      redundancy: { count: 2, countryCode: 'BD', score: 24, maxScore: 30 },
    },
  };
}

export function buildCyberActor(name: string, aliases: string[] = []): Schemas['CyberFeature'] {
  return {
    ...buildCommonFields(name, true),
    layer: 'cyber',
    geometry: { type: 'Point', coordinates: [51, 35] },
    country: 'Iran',
    aliases,
    attribution: 'A ministry, according to a government',
    targets: ['Energy'],
    mitreId: 'G0049',
  };
}

export function buildQuake(name: string, overrides: Partial<Quake> = {}): Quake {
  return {
    id: name,
    name,
    magnitude: 4.6,
    occurredAt: '2027-01-08T10:00:00Z',
    geometry: { type: 'Point', coordinates: [36.1, 34.2] },
    depthKm: 10,
    eventType: 'earthquake',
    region: 'middle_east',
    ...overrides,
  };
}

export function buildBundle(features: CatalogFeature[], version = 'v1'): FeatureBundle {
  return { version, layerCounts: { base: 338, cable: 118 }, features };
}
