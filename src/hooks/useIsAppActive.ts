import { useSyncExternalStore } from 'react';

import { isAppActive, subscribeToAppActivity } from '../services/appActivity';

/** False while the app is in the background. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppActivity, isAppActive);
}
