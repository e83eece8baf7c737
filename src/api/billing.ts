import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Entitlement = Schemas['Entitlement'];
export type PlanId = Schemas['Plan'];
type PurchaseSubmission = Schemas['PurchaseSubmission'];

export async function fetchEntitlement(api: ApiClient): Promise<Entitlement> {
  return (await api.get<Entitlement>('/billing/entitlement')).data;
}

export async function submitPurchase(
  api: ApiClient,
  { store, receipt }: PurchaseSubmission,
): Promise<Entitlement> {
  return (await api.post<Entitlement>('/billing/purchases', { store, receipt })).data;
}
