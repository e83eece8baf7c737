import {
  countTiles,
  getIndexEntryOffset,
  INDEX_ENTRY_BYTES,
  MAX_TILE_ZOOM,
  type TileAddress,
} from '@/utils/tilePack';

export interface Tile {
  address: TileAddress;
  data: Buffer;
}

/** Writes the format that `readTile` reads. */
export function encodeTilePack(tiles: Tile[]): Buffer {
  const index = Buffer.alloc(countTiles(MAX_TILE_ZOOM) * INDEX_ENTRY_BYTES);
  const chunks: Buffer[] = [index];
  const offsetByContent = new Map<string, number>();
  let byteLength = index.length;

  for (const { address, data } of tiles) {
    const content = data.toString('base64');
    const dataOffset = offsetByContent.get(content) ?? byteLength;
    if (!offsetByContent.has(content)) {
      offsetByContent.set(content, dataOffset);
      chunks.push(data);
      byteLength += data.length;
    }
    const lengthOffset = index.writeUInt32LE(dataOffset, getIndexEntryOffset(address));
    index.writeUInt32LE(data.length, lengthOffset);
  }
  return Buffer.concat(chunks);
}
