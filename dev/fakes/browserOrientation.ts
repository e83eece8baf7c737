import type { Orientation } from '@/device/orientation.types';

/** Rotates the phone frame of the wide preview. A page cannot rotate its own window. */
export const browserOrientation: Orientation = {
  setMode(mode) {
    window.frameElement?.toggleAttribute('data-landscape', mode === 'landscape');
  },
};
