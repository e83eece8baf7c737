import type { ThemeName } from '@/theme/colors';

export interface TileStore {
  /**
   * Makes the bundled tiles of `themeName` readable and resolves with their `urlTemplate`.
   * `onProgress` receives a fraction from 0 to 1, and is not called when there is nothing to do.
   */
  prepareTiles(themeName: ThemeName, onProgress: (fraction: number) => void): Promise<string>;
}
