import type { SecureStoreAdapter, SettingsStorageAdapter } from '../../src/platform/adapters';

export const browserSettingsStorage: SettingsStorageAdapter = localStorage;

/** Not encrypted: it only ever holds sessions of a development server. */
export const browserSecureStore: SecureStoreAdapter = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
