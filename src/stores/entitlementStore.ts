import { create } from 'zustand';

import type { Entitlement } from '@/api/billing';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

const MAX_LEASE_MS = DAY_MS;
/** Network time synchronisation can move the clock back slightly. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

interface EntitlementState {
  /** The server's last response. Null before the first one and after a Pro lease has ended. */
  entitlement: Entitlement | null;
  /** A duration instead of a deadline, so that setting the clock back cannot extend it. */
  leaseRemainingMs: number;
  /** The device time at which `leaseRemainingMs` was computed. */
  leaseUpdatedAt: number;
  /** The store holds a purchase that the server could not be asked to verify. */
  hasUnconfirmedPurchase: boolean;
}

export const useEntitlementStore = create<EntitlementState>(() => ({
  entitlement: null,
  leaseRemainingMs: 0,
  leaseUpdatedAt: 0,
  hasUnconfirmedPurchase: false,
}));

export function setEntitlement(entitlement: Entitlement): void {
  // Both times are the server's, so a wrong device clock does not change the lease.
  const { expiresAt, lastChecked } = entitlement;
  const paidDurationMs = expiresAt ? Date.parse(expiresAt) - Date.parse(lastChecked) : 0;
  useEntitlementStore.setState({
    entitlement,
    leaseRemainingMs: Math.min(MAX_LEASE_MS, paidDurationMs),
    leaseUpdatedAt: Date.now(),
  });
}

/**
 * Deducts the elapsed time from a Pro lease and discards the entitlement when the lease ends.
 * `minElapsedMs` is the duration of a timer, which does not depend on the device clock.
 */
export function advanceLease(minElapsedMs = 0): void {
  const { entitlement, leaseRemainingMs, leaseUpdatedAt } = useEntitlementStore.getState();
  if (!entitlement?.pro) return;

  const now = Date.now();
  const remainingMs = leaseRemainingMs - Math.max(minElapsedMs, now - leaseUpdatedAt);
  const wasClockSetBack = now < leaseUpdatedAt - CLOCK_TOLERANCE_MS;
  useEntitlementStore.setState(
    remainingMs > 0 && !wasClockSetBack
      ? { leaseRemainingMs: remainingMs, leaseUpdatedAt: now }
      : { entitlement: null },
  );
}
