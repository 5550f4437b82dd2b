import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import type { AppConfig } from './src/platform/appConfig';
import { nativeAdapters } from './src/platform/native/nativeAdapters';
import { createMapConfig } from './src/services/map/mapConfig';

// app.config.ts fails a store build in which either variable is missing.
const config: AppConfig = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  map: createMapConfig(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? ''),
};

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, config }));
