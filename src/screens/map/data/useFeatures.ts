import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type CatalogFeature, fetchReportedMovements, type Layer } from '@/api/features';
import { fetchQuakes } from '@/api/quakes';
import { useIsPro } from '@/hooks/useEntitlement';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/services/appServices';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { hasProFeatures, useFeatureBundle } from './useFeatureBundle';
import type { Feature, QuakeFeature } from '../mapItems';

const QUAKE_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_QUAKE_AGE_MS = 7 * DAY_MS;

export interface FeatureCollection {
  /** Every feature that the entitlement allows, hidden layers included. */
  features: Feature[];
  /** Covers locked layers too. */
  layerCounts: Partial<Record<Layer, number>>;
  hasProLayers: boolean;
}

function useQuakes(): QuakeFeature[] {
  const { api } = useServices();
  const now = useNow(QUAKE_REFRESH_INTERVAL_MS);
  const { data: quakes } = useQuery({
    queryKey: ['quakes'],
    queryFn: () => fetchQuakes(api),
    refetchInterval: QUAKE_REFRESH_INTERVAL_MS,
    meta: { isPersisted: true },
  });

  // The server applies the same limit, but a cached list ages.
  return useMemo(
    () =>
      (quakes ?? [])
        .filter((quake) => now - Date.parse(quake.occurredAt) <= MAX_QUAKE_AGE_MS)
        .map((quake) => ({ ...quake, layer: 'quake' })),
    [quakes, now],
  );
}

function useReportedMovements(): CatalogFeature[] | undefined {
  const { api } = useServices();
  const isPro = useIsPro();
  const { data: movements } = useQuery({
    queryKey: ['news', 'movements'],
    queryFn: () => fetchReportedMovements(api),
    enabled: isPro,
  });
  return isPro ? movements : undefined;
}

export function useFeatures(): FeatureCollection {
  const bundle = useFeatureBundle();
  const quakes = useQuakes();
  const movements = useReportedMovements();

  return useMemo(
    () => ({
      features: [...bundle.features, ...(movements ?? []), ...quakes],
      layerCounts: {
        ...bundle.layerCounts,
        movement: (bundle.layerCounts.movement ?? 0) + (movements?.length ?? 0),
        quake: quakes.length,
      },
      hasProLayers: hasProFeatures(bundle),
    }),
    [bundle, movements, quakes],
  );
}
