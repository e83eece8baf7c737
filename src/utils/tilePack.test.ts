import { readFileSync } from 'node:fs';

import { listTileAddresses, readTile } from './tilePack';
import { encodeTilePack } from '../../scripts/baseMap/encodeTilePack';

const FIRST = { z: 2, x: 0, y: 0 };
const LAST = { z: 6, x: 63, y: 63 };

function createPack(entries) {
  const tiles = entries.map(([address, text]) => ({ address, data: Buffer.from(text) }));
  return new Uint8Array(encodeTilePack(tiles)).buffer;
}

function readText(pack, address) {
  return Buffer.from(readTile(pack, address)).toString();
}

test('reads a tile by its zoom, column and row', () => {
  const pack = createPack(
    listTileAddresses().map(({ z, x, y }) => [{ z, x, y }, `${z}/${x}/${y}`]),
  );

  const texts = [FIRST, { z: 4, x: 9, y: 5 }, LAST].map((address) => readText(pack, address));

  expect(texts).toEqual(['2/0/0', '4/9/5', '6/63/63']);
});

test('stores identical tiles once', () => {
  const pack = createPack([
    [FIRST, 'water'],
    [LAST, 'water'],
  ]);

  expect(pack.byteLength - createPack([]).byteLength).toBe(5);
  expect(readText(pack, LAST)).toBe('water');
});

test.each([
  { z: 1, x: 0, y: 0 },
  { z: 7, x: 0, y: 0 },
  { z: 2, x: 4, y: 0 },
  { z: 2, x: 1, y: -1 },
])('rejects the address %j', (address) => {
  expect(() => readTile(createPack([]), address)).toThrow('is outside the pack');
});

test('rejects a truncated pack', () => {
  const pack = createPack([[FIRST, 'land']]).slice(0, -1);

  expect(() => readTile(pack, FIRST)).toThrow(
    'tile data ends at byte 43652; the pack has 43651 bytes',
  );
});

test.each(['dark', 'light'])('the %s pack has a 512-pixel PNG at every address', (themeName) => {
  const pack = new Uint8Array(readFileSync(`assets/tiles/${themeName}.tilepack`)).buffer;

  const headers = listTileAddresses().map((address) => {
    const png = Buffer.from(readTile(pack, address));
    return `${png.toString('ascii', 1, 4)} ${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`;
  });

  expect([...new Set(headers)]).toEqual(['PNG 512x512']);
});
