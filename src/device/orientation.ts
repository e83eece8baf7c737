import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { Orientation, OrientationMode } from './orientation.types';

// An iPhone with a notch rejects PORTRAIT and ALL, because they include upside down.
const LOCKS: Record<OrientationMode, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  automatic: OrientationLock.DEFAULT,
};

/** On both platforms a lock overrides `orientation` in app.config.ts, which is only the default. */
export const deviceOrientation: Orientation = {
  setMode(mode) {
    lockAsync(LOCKS[mode]).catch((error: unknown) =>
      console.warn(`Failed to set orientation mode ${mode}`, error),
    );
  },
};
