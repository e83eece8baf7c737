import { GridLayer, type Coords, type DoneCallback, type GridLayerOptions } from 'leaflet';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';

import type { UrlTileProps } from '@/device/mapPrimitives.types';
import { readTile } from '@/utils/tilePack';

import { tilePackRegistry } from './tilePackRegistry';

class TilePackLayer extends GridLayer {
  constructor(
    private readonly pack: ArrayBuffer,
    options: GridLayerOptions,
  ) {
    super(options);
  }

  protected createTile(address: Coords, onDone: DoneCallback): HTMLElement {
    const image = document.createElement('img');
    image.alt = '';
    image.src = URL.createObjectURL(new Blob([readTile(this.pack, address)]));
    image.addEventListener('load', () => {
      URL.revokeObjectURL(image.src);
      onDone(undefined, image);
    });
    return image;
  }
}

/** As on Android, a tile covers 256 points at its own zoom, whatever `tileSize` is in pixels. */
export function LeafletUrlTile({ urlTemplate, maximumNativeZ }: UrlTileProps) {
  const map = useMap();

  useEffect(() => {
    const pack = tilePackRegistry.get(urlTemplate);
    if (!pack) throw new Error(`urlTemplate "${urlTemplate}" was not returned by prepareTiles`);

    const layer = new TilePackLayer(pack, { maxNativeZoom: maximumNativeZ }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, urlTemplate, maximumNativeZ]);

  return null;
}
