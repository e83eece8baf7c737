import type { StoreApi } from 'zustand';

import type { Database } from './database';

interface PersistStoreOptions<State> {
  database: Database;
  name: string;
  store: StoreApi<State>;
  onWriteError: (error: unknown) => void;
}

/** Restores the state stored under `name`, then writes every later change of `store`. */
export async function persistStore<State>({
  database,
  name,
  store,
  onWriteError,
}: PersistStoreOptions<State>): Promise<void> {
  const [row] = await database.getAllAsync<{ state: string }>(
    'SELECT state FROM store_states WHERE name = ?',
    [name],
  );
  if (row) store.setState(JSON.parse(row.state) as Partial<State>);

  store.subscribe((state) => {
    database
      .runAsync('REPLACE INTO store_states (name, state) VALUES (?, ?)', [
        name,
        JSON.stringify(state),
      ])
      .catch(onWriteError);
  });
}
