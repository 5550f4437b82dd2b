import { createMMKV } from 'react-native-mmkv';

import type { SettingsStorageAdapter } from '../adapters';

const storage = createMMKV({ id: 'settings' });

export const nativeSettingsStorage: SettingsStorageAdapter = {
  getItem: (key) => storage.getString(key) ?? null,
  setItem: (key, value) => storage.set(key, value),
  removeItem: (key) => void storage.remove(key),
};
