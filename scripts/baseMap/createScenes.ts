import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@/utils/tilePack';

import { loadBorders } from './borders';
import { listCityLabels } from './cityLabels';
import { listCountryLabels } from './countryLabels';
import type { MapScene } from './drawMap';
import { extractShoreline, loadLakes, loadLand } from './geography';
import { layOutLabels } from './labelLayout';
import { registerFonts } from './labelStyles';
import { projectLines } from './projection';
import { listSeaLabels } from './seaLabels';

// Below this zoom the 1:10m coastline is finer than a pixel and only adds noise.
const DETAILED_COAST_ZOOM = 5;
// In steradians: about 3 x 3 points at the equator.
const MIN_LAKE_AREA_AT_ZOOM_ZERO = 0.004;

/** Returns what to draw at each zoom. Both themes draw the same scenes. */
export function createScenes(): MapScene[] {
  registerFonts();
  const labels = [...listCountryLabels(), ...listSeaLabels(), ...listCityLabels()];
  const coarseLand = loadLand('50m');
  const detailedLand = loadLand('10m');
  const borders = loadBorders();

  const scenes: MapScene[] = [];
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    const land = zoom >= DETAILED_COAST_ZOOM ? detailedLand : coarseLand;
    const lakes = loadLakes(MIN_LAKE_AREA_AT_ZOOM_ZERO / 4 ** zoom);
    scenes.push({
      zoom,
      land: projectLines(land, zoom),
      shoreline: projectLines(extractShoreline(land), zoom),
      lakes: projectLines(lakes, zoom),
      recognisedBorders: projectLines(borders.recognised, zoom),
      disputedBorders: projectLines(borders.disputed, zoom),
      labels: layOutLabels(labels, zoom),
    });
  }
  return scenes;
}
