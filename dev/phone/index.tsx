import { registerRootComponent } from 'expo';

import { nativeAdapters } from '../../src/platform/native/nativeAdapters';
import { DevApp } from '../app/DevApp';
import { createDevMapConfig } from '../stand-ins/map/devMapConfig';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';
const config = { apiUrl, map: createDevMapConfig(apiUrl, 'phone') };

registerRootComponent(() => <DevApp adapters={nativeAdapters} config={config} />);
