import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '../adapters';

const LOCK_TAG = 'follow-route';

// Both calls reject on Android once the activity is gone, when there is no screen to keep on.
export const nativeKeepAwake: KeepAwakeAdapter = {
  activate: () => void activateKeepAwakeAsync(LOCK_TAG).catch(() => undefined),
  deactivate: () => void deactivateKeepAwake(LOCK_TAG).catch(() => undefined),
};
