import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeKeepAwake } from '../../src/platform/native/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

test('releases the lock that it acquired', () => {
  nativeKeepAwake.activate();
  nativeKeepAwake.deactivate();
  const [lockTag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(lockTag);
});
