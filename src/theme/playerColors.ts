/** The same in both themes, because they surround and overlay video. */
export const playerColors = {
  background: '#000000',
  scrim: 'rgba(0, 0, 0, 0.72)',
} as const;
