import { createCanvas } from '@napi-rs/canvas';

import { TILE_SIZE_POINTS } from '@/utils/mercator';
import { TILE_SIZE_PIXELS } from '@/utils/tilePack';

import { drawMap, type MapScene } from './drawMap';
import { createPngEncoder } from './encodePng';
import type { Tile } from './encodeTilePack';
import type { Point } from './projection';
import { createPngPalette, type TileColors } from './tileColors';

// Each drawing scans the whole world's geometry, so one canvas holds up to 8 x 8 tiles.
const MAX_BLOCK_SIZE = 8;

function listGridCells(gridSize: number): Point[] {
  return Array.from({ length: gridSize ** 2 }, (_, index) => ({
    x: Math.floor(index / gridSize),
    y: index % gridSize,
  }));
}

/** Renders every tile of `scene.zoom` as a 16-colour PNG. */
export async function renderTiles(scene: MapScene, colors: TileColors): Promise<Tile[]> {
  const encodeTile = createPngEncoder(createPngPalette(colors), TILE_SIZE_PIXELS);
  const blockSize = Math.min(MAX_BLOCK_SIZE, 2 ** scene.zoom);
  const canvasSize = blockSize * TILE_SIZE_PIXELS;
  const context = createCanvas(canvasSize, canvasSize).getContext('2d');
  const size = blockSize * TILE_SIZE_POINTS;
  const tiles: Tile[] = [];

  for (const block of listGridCells(2 ** scene.zoom / blockSize)) {
    drawMap(context, scene, { x: block.x * size, y: block.y * size, size }, colors);

    const blockTiles = listGridCells(blockSize).map(async ({ x, y }) => {
      const [left, top] = [x * TILE_SIZE_PIXELS, y * TILE_SIZE_PIXELS];
      const image = context.getImageData(left, top, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
      return {
        address: { z: scene.zoom, x: block.x * blockSize + x, y: block.y * blockSize + y },
        data: await encodeTile(new Int32Array(image.data.buffer)),
      };
    });
    tiles.push(...(await Promise.all(blockTiles)));
  }
  return tiles;
}
