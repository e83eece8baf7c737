// Times computeScene, which the map runs after each camera move, with every layer shown.
import { execFileSync } from 'node:child_process';

import type { FeatureCollection } from 'geojson';

import { buildSceneIndex, computeScene } from '@/screens/map/geometry/scene';
import { MAX_ZOOM, MIN_ZOOM } from '@/screens/map/geometry/viewport';
import { isPointItem, type MapItem, type PointItem } from '@/screens/map/mapItems';
import { projectPosition } from '@/utils/mercator';

const SCREEN_SIZE = { width: 390, height: 844 };
// A busy week of quakes, and the server's limits for the other two.
const LIVE_ITEM_COUNTS = { quake: 500, movement: 100, story: 50 };
const CENTER_COUNT = 200;
// A prime, so that stepping by it spreads over all the point layers.
const SITE_STRIDE = 7919;

function loadCatalog(): MapItem[] {
  const output = execFileSync('server/.venv/bin/watchfloor', ['export-features'], {
    encoding: 'utf8',
    maxBuffer: 20 * 1024 * 1024,
  });
  const { features } = JSON.parse(output) as FeatureCollection;
  return features.map(({ geometry, properties }) => ({ ...properties, geometry }) as MapItem);
}

function sampleSites(sites: PointItem[], count: number): PointItem[] {
  const indexes = Array.from({ length: count }, (_, index) => (index * SITE_STRIDE) % sites.length);
  return indexes.flatMap((index) => sites[index] ?? []);
}

/** Live items are placed on catalog sites, where the map is already the most crowded. */
function generateLiveItems(sites: PointItem[]): MapItem[] {
  return Object.entries(LIVE_ITEM_COUNTS).flatMap(([layer, count]) =>
    sampleSites(sites, count).map(
      ({ geometry }, index) => ({ layer, geometry, magnitude: 2.5 + (index % 40) / 10 }) as MapItem,
    ),
  );
}

const catalog = loadCatalog();
const sites = catalog.filter(isPointItem);
const items = [...catalog, ...generateLiveItems(sites)];
const sceneIndex = buildSceneIndex(items);

const durations: number[] = [];
for (const site of sampleSites(sites, CENTER_COUNT)) {
  const center = projectPosition(site.geometry.coordinates);
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
    const startTime = performance.now();
    computeScene(sceneIndex, { ...SCREEN_SIZE, center, zoom });
    durations.push(performance.now() - startTime);
  }
}
durations.sort((first, second) => first - second);
const p95 = durations[Math.floor(durations.length * 0.95)];
console.log(`p95 ${p95?.toFixed(2)} ms; ${items.length} items, ${durations.length} viewports`);
