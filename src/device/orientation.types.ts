/** With `automatic` the screen follows the phone, unless the user has locked rotation. */
export type OrientationMode = 'portrait' | 'landscape' | 'automatic';

export interface Orientation {
  setMode(mode: OrientationMode): void;
}
