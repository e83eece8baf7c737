import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchTensionOverview,
  fetchTensionPair,
  type TensionOverview,
  type TensionPairDetail,
} from '@/api/tension';
import { useServices } from '@/services/appServices';
import { MINUTE_MS } from '@/utils/time';

// The socket announces each change. Polling covers networks that block sockets.
const QUERY_OPTIONS = { refetchInterval: 5 * MINUTE_MS, meta: { isPersisted: true } };

export function useTensionOverview(): UseQueryResult<TensionOverview> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['tension', 'overview'],
    queryFn: () => fetchTensionOverview(api),
    ...QUERY_OPTIONS,
  });
}

export function useTensionPair(pairId: string): UseQueryResult<TensionPairDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['tension', 'pair', pairId],
    queryFn: () => fetchTensionPair(api, pairId),
    ...QUERY_OPTIONS,
  });
}
