import { useCachedNews } from '@/hooks/useCachedNews';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

/** Runs the hooks that work for the whole app, whichever screen is open. */
export function AppEffects() {
  useLiveUpdates();
  useEntitlementSync();
  useCachedNews();
  return null;
}
