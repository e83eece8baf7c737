import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Stream = Schemas['Stream'];
export type StreamKind = Schemas['StreamKind'];
export type StreamStatus = Schemas['StreamStatus'];

export const STREAM_KINDS: readonly StreamKind[] = ['channel', 'webcam'];

/** Live streams come first. */
export async function fetchStreams(api: ApiClient): Promise<Stream[]> {
  return (await api.get<Schemas['StreamList']>('/streams')).data.items;
}
