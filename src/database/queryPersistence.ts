import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Database } from './database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

interface CachedQueryRow {
  /** The query key as JSON. */
  query_hash: string;
  data: string;
  updated_at: number;
}

/** Restores the cached queries, then stores each new result of a query with `meta.isPersisted`. */
export async function persistQueries(database: Database, queryClient: QueryClient): Promise<void> {
  const rows = await database.getAllAsync<CachedQueryRow>('SELECT * FROM cached_queries', []);
  for (const row of rows) {
    const queryKey = JSON.parse(row.query_hash) as QueryKey;
    queryClient.setQueryData(queryKey, JSON.parse(row.data), { updatedAt: row.updated_at });
  }

  queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || !event.query.meta?.isPersisted) return;

    const { queryHash, state } = event.query;
    database
      .runAsync('REPLACE INTO cached_queries (query_hash, data, updated_at) VALUES (?, ?, ?)', [
        queryHash,
        JSON.stringify(state.data),
        state.dataUpdatedAt,
      ])
      .catch((error: unknown) => console.warn(`Failed to cache query ${queryHash}`, error));
  });
}
