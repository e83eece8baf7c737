import type { Entitlement } from '@/api/billing';
import { useEntitlementStore } from '@/stores/entitlementStore';

/** Null while unknown: before the server's first response, and after 24 hours without one as Pro. */
export function useEntitlement(): Entitlement | null {
  return useEntitlementStore((state) => state.entitlement);
}

/** False while the entitlement is unknown. */
export function useIsPro(): boolean {
  return useEntitlementStore((state) => state.entitlement?.pro === true);
}

export function useHasUnconfirmedPurchase(): boolean {
  return useEntitlementStore((state) => state.hasUnconfirmedPurchase);
}
