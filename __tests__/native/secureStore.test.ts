import * as SecureStore from 'expo-secure-store';

import { nativeSecureStore } from '../../src/platform/native/secureStore';

jest.mock('react-native-nitro-modules', () => ({}));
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

test('reads an item that this installation wrote', async () => {
  await nativeSecureStore.setItem('session', 'stored');
  expect(await nativeSecureStore.getItem('session')).toBe('stored');
});

test('discards an item that an earlier installation left in the keychain', async () => {
  expect(await nativeSecureStore.getItem('leftover')).toBeNull();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('leftover', expect.anything());
});

test('removes an item', async () => {
  await nativeSecureStore.removeItem('session');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});

test('does not read an item whose removal failed', async () => {
  await nativeSecureStore.setItem('session', 'stored');
  jest.mocked(SecureStore.deleteItemAsync).mockRejectedValueOnce(new Error('Keychain unavailable'));
  await nativeSecureStore.removeItem('session').catch(() => undefined);

  expect(await nativeSecureStore.getItem('session')).toBeNull();
});
