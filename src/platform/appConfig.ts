import type { MapConfig } from './map';

/** Addresses and defaults that differ between builds. The entry point supplies them. */
export interface AppConfig {
  apiUrl: string;
  map: MapConfig;
}
