import type { MapAdapter } from './map';

/** Encrypted storage that never leaves the device. */
export interface SecureStoreAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Synchronous storage for preferences. */
export interface SettingsStorageAdapter {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** `blocked` means that the system no longer prompts, so only its settings can grant access. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface DevicePosition {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

/** Foreground location. Only `requestPermission` may show a system prompt. */
export interface LocationAdapter {
  getPermission(): Promise<LocationPermission | 'undetermined'>;
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout of its own. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** Resolves to the function that stops watching. */
  watchPosition(
    onPosition: (position: DevicePosition) => void,
    onError: (error: Error) => void,
  ): Promise<() => void>;
  openSettings(): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(onChange: (isConnected: boolean) => void): () => void;
}

export interface SharedFile {
  fileName: string;
  contents: string;
  mimeType: string;
}

export interface FileSharingAdapter {
  /** Resolves when the share sheet closes, also if the user cancelled it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` left in the app's cache. */
  deleteSharedFiles(): Promise<void>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsAdapter {
  play(kind: HapticKind): void;
}

export interface KeepAwakeAdapter {
  activate(): void;
  deactivate(): void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Adapters {
  secureStore: SecureStoreAdapter;
  settingsStorage: SettingsStorageAdapter;
  location: LocationAdapter;
  connectivity: ConnectivityAdapter;
  fileSharing: FileSharingAdapter;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
  map: MapAdapter;
}
