import type { Adapters } from '../../src/platform/adapters';
import { browserConnectivity } from './browserConnectivity';
import { browserFileSharing } from './browserFileSharing';
import { browserLocation } from './browserLocation';
import { browserSecureStore, browserSettingsStorage } from './browserStorage';
import { browserMap } from './map/browserMap';

export const browserAdapters: Adapters = {
  secureStore: browserSecureStore,
  settingsStorage: browserSettingsStorage,
  location: browserLocation,
  connectivity: browserConnectivity,
  fileSharing: browserFileSharing,
  haptics: { play: () => undefined },
  keepAwake: { activate: () => undefined, deactivate: () => undefined },
  map: browserMap,
};
