import { deleteDatabaseAsync } from 'expo-sqlite';

import { CACHE_DATABASE_NAME, USER_DATABASE_NAME } from '@/database/migrations';

import { waitForStorage } from './waitForStorage';
import { SCENARIO_KEY_PREFIX } from '../scenario/scenarioSetting';

export const REINSTALL_PATH = '/reinstall';

/** Deletes what an uninstall deletes, then starts the app. Scenario settings stay. */
export async function reinstallApp(): Promise<void> {
  await waitForStorage();
  await deleteDatabaseAsync(USER_DATABASE_NAME);
  await deleteDatabaseAsync(CACHE_DATABASE_NAME);
  for (const key of Object.keys(localStorage)) {
    if (!key.startsWith(SCENARIO_KEY_PREFIX)) localStorage.removeItem(key);
  }
  location.replace('/');
}
