import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';

/** Whether network actions are allowed: the device is connected and the server answers. */
export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
