import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type BreakingStories, fetchBreakingStories, NEWS_REFRESH_INTERVAL_MS } from '@/api/news';
import { useServices } from '@/services/appServices';

/** The Critical and High stories of the last 24 hours. */
export function useBreakingStories(): UseQueryResult<BreakingStories> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['news', 'breaking'],
    queryFn: () => fetchBreakingStories(api),
    refetchInterval: NEWS_REFRESH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}
