import { useAlertPreferencesSync } from '@/hooks/alerts/useAlertPreferencesSync';
import { useIncomingAlerts } from '@/hooks/alerts/useIncomingAlerts';
import { useNotificationPermissionCheck } from '@/hooks/alerts/useNotificationPermissionCheck';
import { usePushRegistration } from '@/hooks/alerts/usePushRegistration';
import { useCachedNews } from '@/hooks/useCachedNews';
import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useReachabilityProbe } from '@/hooks/useReachabilityProbe';

/** Runs the hooks that work for the whole app, whichever screen is open. */
export function AppEffects() {
  useLiveUpdates();
  useReachabilityProbe();
  useEntitlementSync();
  useCachedNews();
  useNotificationPermissionCheck();
  usePushRegistration();
  useAlertPreferencesSync();
  useIncomingAlerts();
  return null;
}
