import type { ApiClient } from './client';
import type { Schemas } from './types';

export type TensionOverview = Schemas['TensionOverview'];
export type TensionPair = Schemas['TensionPair'];
export type TensionPairDetail = Schemas['TensionPairDetail'];
export type AlertTier = Schemas['AlertTier'];
export type TierLevel = AlertTier['level'];
export type ActivityPoint = Schemas['ActivityPoint'];

export async function fetchTensionOverview(api: ApiClient): Promise<TensionOverview> {
  return (await api.get<TensionOverview>('/tension')).data;
}

export async function fetchTensionPair(api: ApiClient, pairId: string): Promise<TensionPairDetail> {
  return (await api.get<TensionPairDetail>(`/tension/pairs/${encodeURIComponent(pairId)}`)).data;
}
