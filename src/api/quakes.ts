import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Quake = Schemas['Quake'];

export async function fetchQuakes(api: ApiClient): Promise<Quake[]> {
  return (await api.get<Schemas['QuakeList']>('/quakes')).data.items;
}
