import type { ApiClient } from './client';
import type { Region, Schemas } from './types';

export type SituationReport = Schemas['SituationReport'];
export type ReportSection = Schemas['ReportSection'];

export const SECTION_KINDS = ['summary', 'key_actors', 'risks', 'outlook'] as const;

export async function createReport(api: ApiClient, region: Region): Promise<SituationReport> {
  return (await api.post<SituationReport>('/reports', { region })).data;
}

export async function fetchReport(api: ApiClient, reportId: string): Promise<SituationReport> {
  return (await api.get<SituationReport>(`/reports/${encodeURIComponent(reportId)}`)).data;
}
