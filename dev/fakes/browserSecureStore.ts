import type { SecureStore } from '@/dependencies';

export const browserSecureStore: SecureStore = {
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
};
