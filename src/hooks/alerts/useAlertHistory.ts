import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAlertHistory, type SentAlert } from '@/api/alerts';
import { useServices } from '@/services/appServices';

export const ALERT_HISTORY_KEY = ['alerts', 'history'];

export function useAlertHistory(): UseQueryResult<SentAlert[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ALERT_HISTORY_KEY,
    queryFn: () => fetchAlertHistory(api),
    meta: { isPersisted: true },
  });
}
