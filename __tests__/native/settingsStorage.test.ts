import { nativeSettingsStorage } from '../../src/platform/native/settingsStorage';

// Under Jest, MMKV uses its own in-memory store, but still imports the native bridge.
jest.mock('react-native-nitro-modules', () => ({}));

test('reads what was written', () => {
  nativeSettingsStorage.setItem('written', 'value');
  expect(nativeSettingsStorage.getItem('written')).toBe('value');
});

test('returns null for a removed key', () => {
  nativeSettingsStorage.setItem('removed', 'value');
  nativeSettingsStorage.removeItem('removed');
  expect(nativeSettingsStorage.getItem('removed')).toBeNull();
});
