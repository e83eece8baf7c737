import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/client';
import { useDependencies } from '@/dependencies';
import { useServices } from '@/services/appServices';
import { advanceLease, useEntitlementStore } from '@/stores/entitlementStore';
import { MINUTE_MS } from '@/utils/time';

import { useEntitlement, useHasUnconfirmedPurchase } from './useEntitlement';
import { useIsAppActive } from './useIsAppActive';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30_000;
const LEASE_UPDATE_INTERVAL_MS = MINUTE_MS;

function useLeaseTimer(onLeaseEnd: () => void): void {
  const { entitlement, leaseRemainingMs } = useEntitlementStore();
  const isAppActive = useIsAppActive();

  useEffect(() => advanceLease(), [isAppActive]);

  useEffect(() => {
    if (!entitlement?.pro || !isAppActive) return;
    const delayMs = Math.min(leaseRemainingMs, LEASE_UPDATE_INTERVAL_MS);
    const timer = setTimeout(() => advanceLease(delayMs), delayMs);
    return () => clearTimeout(timer);
  }, [entitlement, isAppActive, leaseRemainingMs]);

  useEffect(
    () =>
      useEntitlementStore.subscribe((state, previousState) => {
        if (previousState.entitlement && !state.entitlement) onLeaseEnd();
      }),
    [onLeaseEnd],
  );
}

/** Keeps the entitlement current and resubmits purchases that the server has not confirmed. */
export function useEntitlementSync(): void {
  const { storeBilling } = useDependencies();
  const { api, billing } = useServices();
  const isUnknown = useEntitlement() === null;
  const hasUnconfirmedPurchase = useHasUnconfirmedPurchase();

  const { refetch } = useQuery({
    queryKey: ['entitlement'],
    queryFn: () => Promise.all([billing.getEntitlement(), billing.submitOutstandingPurchases()]),
    refetchInterval: isUnknown || hasUnconfirmedPurchase ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });

  useLeaseTimer(refetch);

  useEffect(() => {
    const subscription = storeBilling.addListener('onPurchasesChanged', () => void refetch());
    return () => subscription.remove();
  }, [refetch, storeBilling]);

  useEffect(() => {
    const interceptorId = api.interceptors.response.use(null, (error: unknown) => {
      if (hasErrorCode(error, 'pro_required')) void refetch({ cancelRefetch: false });
      throw error;
    });
    return () => api.interceptors.response.eject(interceptorId);
  }, [api, refetch]);
}
