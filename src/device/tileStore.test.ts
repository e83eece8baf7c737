import { Directory, File, Paths } from 'expo-file-system';

import { listTileAddresses } from '@/utils/tilePack';

import { getTilePackAsset } from './tilePackAssets';
import { createDeviceTileStore } from './tileStore';
import { encodeTilePack } from '../../scripts/baseMap/encodeTilePack';

jest.mock('./tilePackAssets');
// One diagonal of each zoom: writing all 5,456 files to the mock file system is slow.
jest.mock('@/utils/tilePack', () => {
  const tilePack = jest.requireActual('@/utils/tilePack');
  const addresses = tilePack.listTileAddresses().filter(({ x, y }) => x === y);
  return { ...tilePack, listTileAddresses: () => addresses };
});

const DIRECTORY_URI = 'file:///mock/cache/tiles/dark/version-1';

function installPack(hash) {
  const tiles = listTileAddresses().map((address) => ({
    address,
    data: Buffer.from(`zoom ${address.z}`),
  }));
  const file = new File(Paths.cache, 'asset.tilepack');
  file.write(new Uint8Array(encodeTilePack(tiles)));
  getTilePackAsset.mockReturnValue({ hash, downloadAsync: async () => ({ localUri: file.uri }) });
}

async function unpackAllTiles(themeName = 'dark', store = createDeviceTileStore()) {
  const fractions = [];
  const result = store.prepareTiles(themeName, (fraction) => fractions.push(fraction));
  await jest.runAllTimersAsync();
  return { urlTemplate: await result, fractions };
}

beforeEach(() => {
  installPack('1');
});

afterEach(() => {
  jest.restoreAllMocks();
  new Directory(Paths.cache, 'tiles').delete();
});

test('writes each tile to the path that the template gives', async () => {
  const { urlTemplate } = await unpackAllTiles();

  expect(urlTemplate).toBe('file:///mock/cache/tiles/dark/version-1/{z}-{x}-{y}.png');
  expect(await new File(DIRECTORY_URI, '6-63-63.png').text()).toBe('zoom 6');
});

test('resolves after zoom 4, before zoom 6 is written', async () => {
  const existenceAtResolution = createDeviceTileStore()
    .prepareTiles('dark', jest.fn())
    .then(() => ['4-15-15.png', '6-0-0.png'].map((name) => new File(DIRECTORY_URI, name).exists));
  await jest.runAllTimersAsync();

  expect(await existenceAtResolution).toEqual([true, false]);
});

test('reports progress up to 1', async () => {
  const { fractions } = await unpackAllTiles();

  expect(fractions).toEqual([16 / 28, 1]);
});

test('does not unpack again on the next launch', async () => {
  await unpackAllTiles();

  expect((await unpackAllTiles()).fractions).toEqual([]);
});

test('concurrent calls share one unpacking', async () => {
  const store = createDeviceTileStore();
  const firstResult = store.prepareTiles('dark', jest.fn());

  expect(await unpackAllTiles('dark', store)).toEqual({
    urlTemplate: await firstResult,
    fractions: [],
  });
});

test.each(['done', '2-0-0.png'])('unpacks again when %s is missing', async (fileName) => {
  await unpackAllTiles();
  new File(DIRECTORY_URI, fileName).delete();

  await unpackAllTiles();

  expect(new File(DIRECTORY_URI, fileName).exists).toBe(true);
});

test('a new pack removes the old version', async () => {
  await unpackAllTiles();
  installPack('2');

  await unpackAllTiles();

  expect(new Directory(DIRECTORY_URI).exists).toBe(false);
});

test('unpacking one theme keeps the other', async () => {
  await unpackAllTiles('dark');
  await unpackAllTiles('light');

  expect(new File(DIRECTORY_URI, 'done').exists).toBe(true);
});

test('a failed write rejects, and a retry succeeds', async () => {
  const store = createDeviceTileStore();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('no space left on device');
  });

  await expect(store.prepareTiles('dark', jest.fn())).rejects.toThrow('no space left on device');
  await unpackAllTiles('dark', store);

  expect(new File(DIRECTORY_URI, 'done').exists).toBe(true);
});
