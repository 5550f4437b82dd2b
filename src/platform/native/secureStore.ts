import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { SecureStoreAdapter } from '../adapters';

// This accessibility level keeps keychain items out of iCloud and of backups restored elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app. This list of written keys does not, so an item that is missing
// from it belongs to an earlier installation.
const writtenKeys = createMMKV({ id: 'secure-store-keys' });

export const nativeSecureStore: SecureStoreAdapter = {
  async getItem(key) {
    if (writtenKeys.contains(key)) return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    writtenKeys.set(key, true);
  },

  removeItem(key) {
    // If the deletion fails or is interrupted, the next `getItem` discards the item.
    writtenKeys.remove(key);
    return SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
