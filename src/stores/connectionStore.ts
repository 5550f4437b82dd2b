import { create } from 'zustand';

export interface ConnectionState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isDeviceConnected && state.isServerReachable;
}
