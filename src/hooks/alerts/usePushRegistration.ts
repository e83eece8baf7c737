import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/dependencies';
import { useServices } from '@/services/appServices';
import { useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { useAlertSyncStore } from '@/stores/alertSyncStore';
import { MINUTE_MS } from '@/utils/time';

/** While alerts are on, registers the push token once a launch and whenever it changes. */
export function usePushRegistration(): void {
  const { notifications } = useDependencies();
  const { installId, push } = useServices();
  const isOn = useAlertSettingsStore((state) => state.status === 'on');
  const [latestToken, setLatestToken] = useState<string | null>(null);

  useEffect(() => notifications.subscribeToToken(setLatestToken), [notifications]);

  const {
    data: registration,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['alerts', 'registration'],
    async queryFn() {
      const token = await notifications.getPushToken();
      await push.register(installId, token);
      // The server deletes the preferences of an install without a token, so they are resent.
      useAlertSyncStore.setState({ syncedJson: null });
      return token;
    },
    enabled: isOn,
    staleTime: ({ state }) => (state.status === 'success' ? 'static' : 0),
    refetchInterval: ({ state }) => state.status === 'error' && MINUTE_MS,
  });
  useEffect(() => {
    const hasTokenChanged = registration && latestToken && latestToken !== registration.token;
    if (isOn && hasTokenChanged) void refetch();
  }, [isOn, latestToken, refetch, registration]);

  const hasRegistrationError = isOn && isError;

  useEffect(() => useAlertSyncStore.setState({ hasRegistrationError }), [hasRegistrationError]);
}
