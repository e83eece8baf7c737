import type { components } from './schema';

export type Schemas = components['schemas'];

export type Region = Schemas['Region'];
export type Threat = Schemas['Threat'];
export type LiveMessage = Schemas['LiveMessage'];
export type NewsItem = Schemas['NewsItem'];
export type NewsLocation = Schemas['NewsLocation'];
export type NewsPage = Schemas['NewsPage'];

export const REGIONS: readonly Region[] = ['middle_east', 'europe', 'asia', 'americas', 'africa'];

/** Most severe first. */
export const THREATS: readonly Threat[] = ['critical', 'high', 'medium', 'low'];
