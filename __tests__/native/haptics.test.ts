import * as Haptics from 'expo-haptics';

import { nativeHaptics } from '../../src/platform/native/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

test.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['light']],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
])('plays %s through %s', (kind, functionName, expectedArguments) => {
  nativeHaptics.play(kind);
  expect(Haptics[functionName]).toHaveBeenCalledWith(...expectedArguments);
});
