import type { Adapters } from '../adapters';
import { nativeConnectivity } from './connectivity';
import { nativeFileSharing } from './fileSharing';
import { nativeHaptics } from './haptics';
import { nativeKeepAwake } from './keepAwake';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeSecureStore } from './secureStore';
import { nativeSettingsStorage } from './settingsStorage';

export const nativeAdapters: Adapters = {
  secureStore: nativeSecureStore,
  settingsStorage: nativeSettingsStorage,
  location: nativeLocation,
  connectivity: nativeConnectivity,
  fileSharing: nativeFileSharing,
  haptics: nativeHaptics,
  keepAwake: nativeKeepAwake,
  map: nativeMap,
};
