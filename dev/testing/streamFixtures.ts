import type { Stream } from '@/api/streams';

import { createTestApp } from './createTestApp';

export function buildChannel(fields: Partial<Stream> = {}): Stream {
  const id = fields.id ?? 'one';
  return {
    id,
    kind: 'channel',
    name: 'Channel One',
    place: 'Qatar',
    hlsUrl: `https://tv.test/${id}.m3u8`,
    status: 'live',
    countryCode: 'QA',
    language: 'English',
    ownership: 'independent',
    latitude: null,
    longitude: null,
    credit: null,
    utcOffsetMinutes: null,
    ...fields,
  };
}

export function buildWebcam(fields: Partial<Stream> = {}): Stream {
  return buildChannel({
    id: 'tromso',
    kind: 'webcam',
    name: 'Harbour',
    place: 'Tromsø',
    countryCode: 'NO',
    language: null,
    ownership: null,
    latitude: 69.68,
    longitude: 18.99,
    utcOffsetMinutes: 60,
    ...fields,
  });
}

export async function launchWithStreams(path: string, items: Stream[]) {
  const app = createTestApp();
  app.server.setResponse('GET /streams', { items });
  await app.launchAt(path);
  return app;
}
