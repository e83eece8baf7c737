import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { probeServer } from '@/api/health';
import { useDependencies } from '@/dependencies';
import { useServices } from '@/services/appServices';
import { openLiveConnection } from '@/services/liveConnection';
import { useConnectionStore } from '@/stores/connectionStore';

import { useIsAppActive } from './useIsAppActive';

/**
 * Refetches each query whose key starts with a resource that the server reports as changed.
 * The socket and all polling stop in the background.
 */
export function useLiveUpdates(): void {
  const { apiUrl, network } = useDependencies();
  const { api, queryClient } = useServices();
  const isAppActive = useIsAppActive();
  const isDeviceConnected = useConnectionStore((state) => state.isDeviceConnected);
  const hasMissedUpdates = useRef(false);

  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  useEffect(
    () =>
      network.subscribeToConnectivity((isConnected) =>
        useConnectionStore.setState({ isDeviceConnected: isConnected }),
      ),
    [network],
  );

  useEffect(() => {
    function recordDisconnection(): void {
      hasMissedUpdates.current = true;
      useConnectionStore.setState({ isSocketOpen: false });
    }

    if (!isAppActive || !isDeviceConnected) {
      recordDisconnection();
      return;
    }

    // Where the socket is blocked, its first failure triggers the refetch instead.
    let isResuming = hasMissedUpdates.current;

    return openLiveConnection({
      network,
      apiUrl,
      onOpen() {
        const { isServerReachable } = useConnectionStore.getState();
        useConnectionStore.setState({ isSocketOpen: true, isServerReachable: true });
        if (hasMissedUpdates.current || !isServerReachable) void queryClient.invalidateQueries();
        hasMissedUpdates.current = false;
        isResuming = false;
      },
      onMessage({ resources }) {
        for (const resource of resources) {
          void queryClient.invalidateQueries({ queryKey: [resource] });
        }
      },
      onClose() {
        recordDisconnection();
        if (isResuming) void queryClient.invalidateQueries();
        isResuming = false;
        // Some networks block sockets but pass HTTP, so a closed socket alone is not "offline".
        if (useConnectionStore.getState().isServerReachable) void probeServer(api);
      },
    });
  }, [api, apiUrl, isAppActive, isDeviceConnected, network, queryClient]);
}
