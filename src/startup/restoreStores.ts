import { t } from 'i18next';

import type { Database } from '@/database/database';
import { persistStore } from '@/database/storePersistence';
import { useAlertSettingsStore } from '@/stores/alertSettingsStore';
import { useAlertSyncStore } from '@/stores/alertSyncStore';
import { advanceLease, useEntitlementStore } from '@/stores/entitlementStore';
import { useLayerStore } from '@/stores/layerStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useReadingStore } from '@/stores/readingStore';
import { useWatchlistStore } from '@/stores/watchlistStore';
import { showNotice } from '@/utils/notices';

/** Restores every store that outlives a restart. A name is a database key: do not change it. */
export async function restoreStores(database: Database): Promise<void> {
  const options = { database, onWriteError: () => showNotice('danger', t('common.saveFailed')) };

  await Promise.all([
    persistStore({ ...options, name: 'alertSettings', store: useAlertSettingsStore }),
    persistStore({ ...options, name: 'alertSync', store: useAlertSyncStore }),
    persistStore({ ...options, name: 'entitlement', store: useEntitlementStore }),
    persistStore({ ...options, name: 'layers', store: useLayerStore }),
    persistStore({ ...options, name: 'preferences', store: usePreferencesStore }),
    persistStore({ ...options, name: 'reading', store: useReadingStore }),
    persistStore({ ...options, name: 'watchlist', store: useWatchlistStore }),
  ]);
  // A Pro lease that ended while the app was closed must not reach the first render.
  advanceLease();
}
