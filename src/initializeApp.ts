import { focusManager } from '@tanstack/react-query';

import type { PlatformServices } from './platform/PlatformContext';
import { apiClient } from './services/api/client';
import { startConnectionMonitor } from './services/api/connectionMonitor';
import { isAppActive, subscribeToAppActivity } from './services/appActivity';
import { startAuth } from './services/auth/startAuth';
import { refreshLanguage, restoreSettings } from './stores/settingsStore';

export interface AppLifecycle {
  /** Resolves when the stored state has been read and the first screen can render. */
  ready: Promise<unknown>;
  stop: () => void;
}

/** Connects the services and stores to the adapters. */
export function initializeApp({ adapters, config }: PlatformServices): AppLifecycle {
  apiClient.defaults.baseURL = config.apiUrl;
  focusManager.setEventListener((setFocused) =>
    subscribeToAppActivity(() => setFocused(isAppActive())),
  );
  const auth = startAuth(adapters);
  const stopCallbacks = [
    startConnectionMonitor(adapters.connectivity),
    subscribeToAppActivity(refreshLanguage),
    auth.stop,
  ];

  return {
    ready: Promise.allSettled([restoreSettings(adapters.settingsStorage), auth.ready]),
    stop: () => stopCallbacks.forEach((stop) => stop()),
  };
}
