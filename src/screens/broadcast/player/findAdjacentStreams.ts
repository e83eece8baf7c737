import type { Stream } from '@/api/streams';

/** Returns the live streams of the same kind before and after `current`, wrapping at the ends. */
export function findAdjacentStreams(
  streams: Stream[],
  current: Stream,
): Record<'previous' | 'next', Stream | undefined> {
  const index = streams.indexOf(current);
  const candidates = [...streams.slice(index + 1), ...streams.slice(0, index)].filter(
    ({ kind, status }) => kind === current.kind && status === 'live',
  );
  return { previous: candidates.at(-1), next: candidates[0] };
}
