import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { Database } from '@/database/database';
import { createRequiredContext } from '@/utils/createRequiredContext';

import type { BillingService } from './billing/BillingService';
import type { PushService } from './push/PushService';

/** What start-up builds from the `AppDependencies`. */
export interface AppServices {
  installId: string;
  api: ApiClient;
  billing: BillingService;
  push: PushService;
  queryClient: QueryClient;
  userDatabase: Database;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
