import * as SecureStore from 'expo-secure-store';

import { nativeSecureStore } from '../../src/platform/native/secureStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'device-only',
  getItemAsync: jest.fn().mockResolvedValue('stored'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('writes items that never leave the device', async () => {
  await nativeSecureStore.setItem('session', 'tokens');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
    keychainAccessible: 'device-only',
  });
});

test('reads an item', async () => {
  expect(await nativeSecureStore.getItem('session')).toBe('stored');
});

test('removes an item', async () => {
  await nativeSecureStore.removeItem('session');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});
