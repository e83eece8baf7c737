import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { type FeatureBundle, fetchFeatureBundle } from '@/api/features';
import { useIsPro } from '@/hooks/useEntitlement';
import { useServices } from '@/services/appServices';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import freeFeatures from '@assets/map/free-features.json';

const QUERY_KEY = ['features', 'bundle'];
// TypeScript widens the literals and tuples of imported JSON. A server test checks the file.
const BUILT_IN_BUNDLE = freeFeatures as unknown as FeatureBundle;

export function hasProFeatures(bundle: FeatureBundle): boolean {
  return bundle.features.some((feature) => feature.proOnly);
}

function removeProFeatures(bundle: FeatureBundle): FeatureBundle {
  // With the Pro version, the server would answer 304 after the next purchase.
  const version = `${bundle.version}-free`;
  return { ...bundle, version, features: bundle.features.filter((feature) => !feature.proOnly) };
}

/** The catalog layers that the entitlement allows: built in at first, then the server's. */
export function useFeatureBundle(): FeatureBundle {
  const { api, queryClient } = useServices();
  const isPro = useIsPro();
  const { data: cachedBundle, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchFeatureBundle(api, queryClient.getQueryData(QUERY_KEY) ?? BUILT_IN_BUNDLE),
    initialData: BUILT_IN_BUNDLE,
    initialDataUpdatedAt: 0,
    staleTime: DAY_MS,
    refetchInterval: ({ state }) => (state.status === 'error' ? MINUTE_MS : DAY_MS),
    structuralSharing: false,
    meta: { isPersisted: true },
  });

  const bundle = useMemo(
    () => (!isPro && hasProFeatures(cachedBundle) ? removeProFeatures(cachedBundle) : cachedBundle),
    [cachedBundle, isPro],
  );
  useEffect(() => {
    if (bundle !== cachedBundle) queryClient.setQueryData(QUERY_KEY, bundle);
  }, [bundle, cachedBundle, queryClient]);

  const isMissingProFeatures = isPro && !hasProFeatures(bundle);
  useEffect(() => {
    if (isMissingProFeatures) void refetch();
  }, [isMissingProFeatures, refetch]);

  return bundle;
}
