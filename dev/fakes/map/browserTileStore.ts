import { getTilePackAsset } from '@/device/tilePackAssets';
import type { TileStore } from '@/device/tileStore.types';

import { tilePackRegistry } from './tilePackRegistry';

export function createBrowserTileStore(): TileStore {
  return {
    async prepareTiles(themeName, onProgress) {
      const urlTemplate = `tilepack://${themeName}/{z}-{x}-{y}.png`;
      if (tilePackRegistry.has(urlTemplate)) return urlTemplate;

      const response = await fetch(getTilePackAsset(themeName).uri);
      if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
      tilePackRegistry.set(urlTemplate, await response.arrayBuffer());
      onProgress(1);
      return urlTemplate;
    },
  };
}
