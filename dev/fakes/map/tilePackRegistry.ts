/** Stands in for the phone's file system: the loaded tile packs, by `urlTemplate`. */
export const tilePackRegistry = new Map<string, ArrayBuffer>();
