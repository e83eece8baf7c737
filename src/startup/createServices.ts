import type { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/api/client';
import { type Database, migrateDatabase } from '@/database/database';
import {
  CACHE_DATABASE_NAME,
  CACHE_MIGRATIONS,
  USER_DATABASE_NAME,
  USER_MIGRATIONS,
} from '@/database/migrations';
import { persistQueries } from '@/database/queryPersistence';
import type { AppDependencies } from '@/dependencies';
import type { AppServices } from '@/services/appServices';
import { BillingService } from '@/services/billing/BillingService';
import { getOrCreateInstallId } from '@/services/installId';
import { PushService } from '@/services/push/PushService';
import { useConnectionStore } from '@/stores/connectionStore';

import { createQueryClient } from './createQueryClient';
import { restoreStores } from './restoreStores';

async function openUserDatabase(dependencies: AppDependencies): Promise<Database> {
  const database = await dependencies.openDatabase(USER_DATABASE_NAME);
  await migrateDatabase(database, USER_MIGRATIONS);
  return database;
}

async function restoreCache(
  dependencies: AppDependencies,
  queryClient: QueryClient,
): Promise<void> {
  try {
    const database = await dependencies.openDatabase(CACHE_DATABASE_NAME);
    await migrateDatabase(database, CACHE_MIGRATIONS);
    await persistQueries(database, queryClient);
  } catch (error) {
    // A broken cache must not lock the user out of saved items.
    console.warn(`Starting without ${CACHE_DATABASE_NAME}`, error);
  }
}

export async function createServices(dependencies: AppDependencies): Promise<AppServices> {
  const userDatabase = await openUserDatabase(dependencies);
  await restoreStores(userDatabase);

  const queryClient = createQueryClient();
  await restoreCache(dependencies, queryClient);

  const installId = await getOrCreateInstallId(dependencies.secureStore);
  const api = createApiClient({
    apiUrl: dependencies.apiUrl,
    installId,
    adapter: dependencies.network.httpAdapter,
    onReachabilityChange: (isServerReachable) => useConnectionStore.setState({ isServerReachable }),
  });
  const billing = new BillingService(dependencies.storeBilling, api);
  const push = new PushService(dependencies.notifications, api);

  return { installId, api, billing, push, queryClient, userDatabase };
}
