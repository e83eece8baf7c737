import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchStreams, type Stream } from '@/api/streams';
import { useServices } from '@/services/appServices';

export function useStreams(): UseQueryResult<Stream[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['streams'],
    queryFn: () => fetchStreams(api),
    meta: { isPersisted: true },
  });
}
