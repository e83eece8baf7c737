import type { ApiClient } from './client';
import type { Schemas } from './types';

type AlertEstimate = Schemas['AlertEstimate'];
export type AlertFilters = Schemas['AlertFilters'];
export type AlertPreferences = Schemas['AlertPreferences'];
export type AlertThreshold = Schemas['AlertThreshold'];
export type PushToken = Schemas['PushToken'];
export type QuietHours = Schemas['QuietHours'];
export type SentAlert = Schemas['SentAlert'];

export async function putPushToken(
  api: ApiClient,
  installId: string,
  token: PushToken,
): Promise<void> {
  await api.put('/alerts/token', token, { headers: { 'X-Install-Id': installId } });
}

export async function putAlertPreferences(
  api: ApiClient,
  preferences: AlertPreferences,
): Promise<void> {
  await api.put('/alerts/preferences', preferences);
}

export async function fetchAlertEstimate(
  api: ApiClient,
  filters: AlertFilters,
): Promise<AlertEstimate> {
  return (await api.post<AlertEstimate>('/alerts/estimate', filters)).data;
}

export async function fetchAlertHistory(api: ApiClient): Promise<SentAlert[]> {
  return (await api.get<Schemas['AlertHistory']>('/alerts/history')).data.alerts;
}
