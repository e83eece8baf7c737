import type { ApiClient } from './client';

/** Sends a request only so that the client reports whether the server is reachable. */
export async function probeServer(api: ApiClient): Promise<void> {
  await Promise.allSettled([api.get('/health')]);
}
