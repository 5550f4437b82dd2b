import type { ConnectivityAdapter } from '../../src/platform/adapters';

export const browserConnectivity: ConnectivityAdapter = {
  subscribe(onChange) {
    const controller = new AbortController();
    const reportState = () => onChange(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
