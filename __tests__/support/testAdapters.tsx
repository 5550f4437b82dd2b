import type { Adapters } from '../../src/platform/adapters';
import { createTestMap } from './testMap';

export const TEST_POSITION = { lat: 47.0707, lon: 15.4395, accuracyM: 12 };

export function createMemoryStorage(initialItems = {}) {
  const items = new Map<string, string>(Object.entries(initialItems));
  return {
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => void items.set(key, value),
    removeItem: (key: string) => void items.delete(key),
  };
}

export function createMemorySecureStore(initialItems = {}) {
  const storage = createMemoryStorage(initialItems);
  return {
    getItem: jest.fn(async (key: string) => storage.getItem(key)),
    setItem: jest.fn(async (key: string, value: string) => storage.setItem(key, value)),
    removeItem: jest.fn(async (key: string) => storage.removeItem(key)),
  };
}

export function createTestConnectivity(isInitiallyConnected = true) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    /** Call it inside `act` once a component is rendered. */
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

/** In-memory adapters whose functions are Jest mocks. Location access is granted on request. */
export function createTestAdapters(overrides: Partial<Adapters> = {}) {
  const adapters = {
    secureStore: createMemorySecureStore(),
    settingsStorage: createMemoryStorage(),
    connectivity: createTestConnectivity(),
    location: {
      getPermission: jest.fn().mockResolvedValue('undetermined'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      hasServicesEnabled: jest.fn().mockResolvedValue(true),
      getCurrentPosition: jest.fn().mockResolvedValue(TEST_POSITION),
      watchPosition: jest.fn().mockResolvedValue(jest.fn()),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    fileSharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { play: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    map: createTestMap(),
  };
  return Object.assign(adapters, overrides);
}
