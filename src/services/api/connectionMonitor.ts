import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError, isCancel } from 'axios';

import type { ConnectivityAdapter } from '../../platform/adapters';
import { selectIsOnline, useConnectionStore } from '../../stores/connectionStore';
import { apiClient } from './client';

export const PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 8000;
const PROBE_PATH = '/health';
const GATEWAY_STATUSES = new Set([502, 503, 504]);

function isConnectionFailure(error: unknown): boolean {
  if (!isAxiosError(error) || isCancel(error)) return false;
  return error.response === undefined || GATEWAY_STATUSES.has(error.response.status);
}

async function checkServerReachable(): Promise<boolean> {
  try {
    await apiClient.get(PROBE_PATH, { timeout: PROBE_TIMEOUT_MS });
    return true;
  } catch (error) {
    return !isConnectionFailure(error);
  }
}

/**
 * Keeps `useConnectionStore` and react-query's online state current.
 *
 * The server is probed at start, on reconnecting, on returning to the foreground and after a
 * failed request. While only the server is unreachable, the probe repeats every `PROBE_INTERVAL_MS`.
 * Returns the function that stops monitoring.
 */
export function startConnectionMonitor(connectivity: ConnectivityAdapter): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let latestProbeId = 0;

  function cancelProbe(): void {
    clearTimeout(retryTimer);
    latestProbeId += 1;
  }

  async function probeServer(): Promise<void> {
    cancelProbe();
    if (!focusManager.isFocused()) return;
    const probeId = latestProbeId;
    const isServerReachable = await checkServerReachable();
    if (probeId !== latestProbeId) return;
    // iOS reports no change that happened in the background, so a response overrules the adapter.
    const isDeviceConnected = isServerReachable || useConnectionStore.getState().isDeviceConnected;
    useConnectionStore.setState({ isDeviceConnected, isServerReachable });
    if (isDeviceConnected && !isServerReachable) {
      retryTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  const interceptorId = apiClient.interceptors.response.use(undefined, (error: unknown) => {
    const isProbe = isAxiosError(error) && error.config?.url === PROBE_PATH;
    if (!isProbe && isConnectionFailure(error)) void probeServer();
    throw error;
  });

  // Replaces react-query's default listener, so that the store is its only source.
  onlineManager.setEventListener(() => undefined);
  const unsubscribeCallbacks = [
    useConnectionStore.subscribe((state) => onlineManager.setOnline(selectIsOnline(state))),
    focusManager.subscribe(() => void probeServer()),
    connectivity.subscribe((isDeviceConnected) => {
      useConnectionStore.setState({ isDeviceConnected });
      if (isDeviceConnected) void probeServer();
      else cancelProbe();
    }),
  ];

  return () => {
    cancelProbe();
    apiClient.interceptors.response.eject(interceptorId);
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
