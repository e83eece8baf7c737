import { useMutation } from '@tanstack/react-query';

import type { PlanId } from '@/api/billing';
import { useHasUnconfirmedPurchase, useIsPro } from '@/hooks/useEntitlement';
import { useServices } from '@/services/appServices';
import type { BillingResult } from '@/services/billing/BillingService';
import { StoreTimeoutError } from '@/services/billing/storeTimeout';

export type CheckoutStatus =
  BillingResult | 'idle' | 'purchasing' | 'restoring' | 'storeError' | 'storeTimeout';

export interface Checkout {
  status: CheckoutStatus;
  isBusy: boolean;
  purchase(planId: PlanId): void;
  restore(): void;
}

/** Runs a purchase or a restore and reports the status of the latest one. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const isPro = useIsPro();
  const hasUnconfirmedPurchase = useHasUnconfirmedPurchase();
  const { data, error, isPending, variables, mutate } = useMutation({
    mutationFn: (action: PlanId | 'restore') =>
      action === 'restore' ? billing.restore() : billing.purchase(action),
  });

  function getStatus(): CheckoutStatus {
    if (isPending) return variables === 'restore' ? 'restoring' : 'purchasing';
    if (error) return error instanceof StoreTimeoutError ? 'storeTimeout' : 'storeError';
    if (hasUnconfirmedPurchase) return 'unconfirmed';
    // A resubmission has since received the server's decision.
    if (data === 'unconfirmed') return isPro ? 'purchased' : 'rejected';
    return data ?? 'idle';
  }

  return {
    status: getStatus(),
    isBusy: isPending,
    purchase: mutate,
    restore: () => mutate('restore'),
  };
}
