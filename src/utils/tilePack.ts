/**
 * A tile pack is an index followed by PNG data. The index has one entry for each tile, in the
 * order of `listTileAddresses`: a byte offset and a byte length, both little-endian uint32.
 * Identical tiles share their data.
 */

export const MIN_TILE_ZOOM = 2;
export const MAX_TILE_ZOOM = 6;
export const TILE_SIZE_PIXELS = 512;
export const INDEX_ENTRY_BYTES = 8;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Counts the tiles from MIN_TILE_ZOOM to `maxZoom`, inclusive. */
export function countTiles(maxZoom: number): number {
  return (4 ** (maxZoom + 1) - 4 ** MIN_TILE_ZOOM) / 3;
}

/** Lists every tile in index order: by zoom, then column, then row. */
export function listTileAddresses(): TileAddress[] {
  const addresses: TileAddress[] = [];
  for (let z = MIN_TILE_ZOOM; z <= MAX_TILE_ZOOM; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) addresses.push({ z, x, y });
    }
  }
  return addresses;
}

export function getIndexEntryOffset({ z, x, y }: TileAddress): number {
  const gridSize = 2 ** z;
  if (z < MIN_TILE_ZOOM || z > MAX_TILE_ZOOM || Math.min(x, y) < 0 || Math.max(x, y) >= gridSize) {
    throw new RangeError(`tile z=${z} x=${x} y=${y} is outside the pack`);
  }
  return (countTiles(z - 1) + x * gridSize + y) * INDEX_ENTRY_BYTES;
}

/** Returns a copy of the PNG bytes of the tile at `address`. */
export function readTile(pack: ArrayBuffer, address: TileAddress): Uint8Array<ArrayBuffer> {
  const entry = new DataView(pack, getIndexEntryOffset(address), INDEX_ENTRY_BYTES);
  const start = entry.getUint32(0, true);
  const end = start + entry.getUint32(4, true);
  if (end > pack.byteLength) {
    throw new RangeError(`tile data ends at byte ${end}; the pack has ${pack.byteLength} bytes`);
  }
  return new Uint8Array(pack.slice(start, end));
}
