import { act } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';

/** Needs Jest's fake timers. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getCurrentScreenName() {
  return navigationRef.getCurrentRoute()?.name;
}
