import { HttpStatusCode } from 'axios';

import type { ApiClient } from './client';
import type { Schemas } from './types';

export type CatalogFeature = Schemas['MapFeature'];
export type FeatureBundle = Schemas['FeatureBundle'];
export type Layer = Schemas['Layer'] | 'quake';

/** Returns `currentBundle` when the server has no other version for this install. */
export async function fetchFeatureBundle(
  api: ApiClient,
  currentBundle: FeatureBundle,
): Promise<FeatureBundle> {
  const response = await api.get<FeatureBundle>('/features', {
    headers: { 'If-None-Match': `W/"${currentBundle.version}"` },
    validateStatus: (status) => [HttpStatusCode.Ok, HttpStatusCode.NotModified].includes(status),
  });
  return response.status === HttpStatusCode.NotModified ? currentBundle : response.data;
}

export async function fetchReportedMovements(api: ApiClient): Promise<CatalogFeature[]> {
  return (await api.get<Schemas['MovementList']>('/features/movements')).data.items;
}
