import { useEffect } from 'react';

import { probeServer } from '@/api/health';
import { useServices } from '@/services/appServices';
import { useConnectionStore } from '@/stores/connectionStore';

import { useIsAppActive } from './useIsAppActive';

const PROBE_INTERVAL_MS = 10_000;

/**
 * Probes an unreachable server, and refetches every query once it responds. A reconnecting socket
 * does the same, but one request can fail while the socket stays open or is blocked.
 */
export function useReachabilityProbe(): void {
  const { api, queryClient } = useServices();
  const isAppActive = useIsAppActive();
  const needsProbe = useConnectionStore(
    (state) => state.isDeviceConnected && !state.isServerReachable,
  );

  useEffect(() => {
    if (!isAppActive || !needsProbe) return;
    const timer = setInterval(async () => {
      await probeServer(api);
      if (useConnectionStore.getState().isServerReachable) void queryClient.invalidateQueries();
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isAppActive, needsProbe, queryClient]);
}
