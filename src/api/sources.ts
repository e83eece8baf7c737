import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Source = Schemas['Source'];
type Credit = Schemas['Credit'];

export async function fetchSources(api: ApiClient): Promise<Source[]> {
  return (await api.get<Schemas['SourceList']>('/sources')).data.items;
}

export async function fetchCredits(api: ApiClient): Promise<Credit[]> {
  return (await api.get<Schemas['CreditList']>('/credits')).data.items;
}
