import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createReport, fetchReport, type SituationReport } from '@/api/reports';
import type { Region } from '@/api/types';
import { useSavedItems } from '@/hooks/useSavedItems';
import { useServices } from '@/services/appServices';
import { MINUTE_MS } from '@/utils/time';

// /live announces a finished report. Polling covers networks that block the socket.
const POLL_INTERVAL_MS = 3000;
const MAX_RESUME_AGE_MS = 10 * MINUTE_MS;

/** A saved report comes from its snapshot, so it needs neither a connection nor Pro. */
export function useReport(reportId: string): UseQueryResult<SituationReport> {
  const { api } = useServices();
  const savedItemsQuery = useSavedItems();
  const savedItem = savedItemsQuery.data?.find((item) => item.refId === reportId);

  return useQuery<SituationReport>({
    queryKey: ['reports', reportId],
    queryFn: () => fetchReport(api, reportId),
    initialData: savedItem?.kind === 'report' ? savedItem.snapshot : undefined,
    enabled: ({ state }) =>
      state.data ? state.data.status === 'pending' : !savedItemsQuery.isPending,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
}

function findPendingReport(queryClient: QueryClient, region: Region): SituationReport | undefined {
  return queryClient
    .getQueriesData<SituationReport>({ queryKey: ['reports'] })
    .map(([, report]) => report)
    .find(
      (report) =>
        report?.region === region &&
        report.status === 'pending' &&
        Date.now() - Date.parse(report.createdAt) < MAX_RESUME_AGE_MS,
    );
}

/** Starts a report, or resumes a recent one that the user left while it was pending. */
export function useStartReport(): UseMutationResult<SituationReport, Error, Region> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: async (region) =>
      findPendingReport(queryClient, region) ?? createReport(api, region),
    onSuccess: (report) => queryClient.setQueryData(['reports', report.id], report),
  });
}
