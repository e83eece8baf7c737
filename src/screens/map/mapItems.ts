import type { CatalogFeature } from '@/api/features';
import type { Quake } from '@/api/quakes';
import type { NewsItem, NewsLocation, Schemas } from '@/api/types';

export type QuakeFeature = Quake & { layer: 'quake' };

/** An entry of one of the ten layers. */
export type Feature = CatalogFeature | QuakeFeature;

export interface StoryPin extends Pick<NewsItem, 'id' | 'region'> {
  layer: 'story';
  name: string;
  geometry: Schemas['Point'];
  location: NewsLocation;
  newsItem: NewsItem;
}

/** Anything that the map draws. */
export type MapItem = Feature | StoryPin;
export type PointItem = Extract<MapItem, { geometry: { type: 'Point' } }>;
export type ShapeFeature = Exclude<MapItem, PointItem>;

export function isPointItem(item: MapItem): item is PointItem {
  return item.geometry.type === 'Point';
}

/** Returns null for a `newsItem` without a location. */
export function createStoryPin(newsItem: NewsItem): StoryPin | null {
  const { id, title, region, location } = newsItem;
  if (!location) return null;
  return {
    layer: 'story',
    id,
    name: title,
    region,
    geometry: { type: 'Point', coordinates: [location.longitude, location.latitude] },
    location,
    newsItem,
  };
}
