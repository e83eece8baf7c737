import { mkdir, writeFile } from 'node:fs/promises';

import type { ThemeName } from '@/theme/colors';

import { createScenes } from './baseMap/createScenes';
import type { MapScene } from './baseMap/drawMap';
import { encodeTilePack, type Tile } from './baseMap/encodeTilePack';
import { renderTiles } from './baseMap/renderTiles';
import { getTileColors } from './baseMap/tileColors';

const OUTPUT_DIRECTORY = 'assets/tiles';
const MAX_PACK_BYTES = 12_000_000;

async function writeTilePack(themeName: ThemeName, scenes: MapScene[]): Promise<void> {
  const tiles: Tile[] = [];
  for (const scene of scenes) {
    console.log(`${themeName}: rendering zoom ${scene.zoom}`);
    tiles.push(...(await renderTiles(scene, getTileColors(themeName))));
  }

  const pack = encodeTilePack(tiles);
  const outputPath = `${OUTPUT_DIRECTORY}/${themeName}.tilepack`;
  if (pack.length > MAX_PACK_BYTES) {
    throw new Error(`${outputPath} has ${pack.length} bytes; the maximum is ${MAX_PACK_BYTES}`);
  }
  await writeFile(outputPath, pack);
  console.log(`${outputPath}: ${tiles.length} tiles, ${pack.length} bytes`);
}

async function buildTiles(): Promise<void> {
  const scenes = createScenes();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([writeTilePack('dark', scenes), writeTilePack('light', scenes)]);
}

void buildTiles();
