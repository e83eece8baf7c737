import { create } from 'zustand';

interface ConnectionState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
  isSocketOpen: boolean;
}

// Unknown connectivity counts as online, so the offline banner does not flash at start-up.
export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
  isSocketOpen: false,
}));

export function useIsOffline(): boolean {
  return useConnectionStore((state) => !state.isDeviceConnected || !state.isServerReachable);
}
