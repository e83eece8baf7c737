import { randomUUID } from 'expo-crypto';

import type { SecureStore } from '@/dependencies';

const INSTALL_ID_KEY = 'installId';

export async function getOrCreateInstallId(secureStore: SecureStore): Promise<string> {
  const storedId = await secureStore.getItemAsync(INSTALL_ID_KEY);
  if (storedId) return storedId;

  const installId = randomUUID();
  await secureStore.setItemAsync(INSTALL_ID_KEY, installId);
  return installId;
}
