import type { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import type { ThemeName } from '@/theme/colors';
import { listTileAddresses, MIN_TILE_ZOOM, readTile, type TileAddress } from '@/utils/tilePack';

import { getTilePackAsset } from './tilePackAssets';
import type { TileStore } from './tileStore.types';

// The map opens at or below this zoom, so it need not wait for the other 94% of the tiles.
const MAX_INITIAL_ZOOM = 4;
// File writes are synchronous, so the JavaScript thread is released between batches.
const BATCH_SIZE = 16;
const DONE_MARKER_NAME = 'done';

type ProgressListener = (fraction: number) => void;

function getTileFile(directory: Directory, { z, x, y }: TileAddress): File {
  return new File(directory, `${z}-${x}-${y}.png`);
}

function isUnpacked(directory: Directory): boolean {
  // Android evicts cached files one at a time, oldest first, so the marker alone is no proof.
  const oldestTile = getTileFile(directory, { z: MIN_TILE_ZOOM, x: 0, y: 0 });
  return oldestTile.exists && new File(directory, DONE_MARKER_NAME).exists;
}

async function readPack(asset: Asset): Promise<ArrayBuffer> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`asset "${asset.name}" has no localUri after downloadAsync`);
  return new File(localUri).arrayBuffer();
}

async function writeTiles(
  pack: ArrayBuffer,
  addresses: TileAddress[],
  directory: Directory,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < addresses.length; start += BATCH_SIZE) {
    const batch = addresses.slice(start, start + BATCH_SIZE);
    batch.forEach((address) => getTileFile(directory, address).write(readTile(pack, address)));
    onProgress?.((start + batch.length) / addresses.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/** Unpacks into the cache directory, which keeps the tiles out of the user's backups. */
export function createDeviceTileStore(): TileStore {
  const activeUnpacks = new Map<ThemeName, Promise<void>>();

  async function unpackTiles(
    themeName: ThemeName,
    directory: Directory,
    onProgress: ProgressListener,
  ): Promise<void> {
    const pack = await readPack(getTilePackAsset(themeName));
    // The parent holds this theme's earlier versions and any interrupted attempt.
    if (directory.parentDirectory.exists) directory.parentDirectory.delete();
    directory.create({ intermediates: true });

    const addresses = listTileAddresses();
    const initialAddresses = addresses.filter(({ z }) => z <= MAX_INITIAL_ZOOM);
    await writeTiles(pack, initialAddresses, directory, onProgress);

    // After a failure the marker is absent, so the next prepareTiles call starts again.
    void writeTiles(pack, addresses.slice(initialAddresses.length), directory)
      .then(() => new File(directory, DONE_MARKER_NAME).create())
      .catch((error: unknown) => console.error(`unpacking to ${directory.uri} failed`, error))
      .finally(() => activeUnpacks.delete(themeName));
  }

  return {
    async prepareTiles(themeName, onProgress) {
      const { hash } = getTilePackAsset(themeName);
      const directory = new Directory(Paths.cache, 'tiles', themeName, `version-${hash}`);

      if (!activeUnpacks.has(themeName) && !isUnpacked(directory)) {
        activeUnpacks.set(themeName, unpackTiles(themeName, directory, onProgress));
      }
      try {
        await activeUnpacks.get(themeName);
      } catch (error) {
        activeUnpacks.delete(themeName);
        throw error;
      }
      // Paths.join would percent-encode the braces.
      return `${directory.uri.replace(/\/$/, '')}/{z}-{x}-{y}.png`;
    },
  };
}
