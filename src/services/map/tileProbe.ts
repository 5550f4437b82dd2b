import { create } from 'axios';

import type { MapSource } from '../../platform/map';

/** Separate from the API client, whose failures mean that the app is offline. */
export const tileClient = create({
  timeout: 10_000,
  responseType: 'arraybuffer',
  // 404 is the answer for a tile without features.
  validateStatus: (status) => status < 300 || status === 404,
});

/**
 * Requests one tile of the Arctic Ocean to learn whether the source serves tiles at all.
 *
 * MapLibre Native has no event for a failed tile: `onDidFailLoadingMap` covers only the style.
 */
export async function probeTileSource({ tileUrl, maxZoom }: MapSource): Promise<boolean> {
  const url = tileUrl.replace('{z}', String(maxZoom)).replace('{x}', '0').replace('{y}', '0');
  try {
    await tileClient.get(url);
    return true;
  } catch {
    return false;
  }
}
