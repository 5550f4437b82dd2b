import type { MapCamera } from '../../geometry/camera';
import type { MapConfig, MapSource } from '../../platform/map';

const MAPBOX_API_URL = 'https://api.mapbox.com';

const AUSTRIA_CAMERA: MapCamera = { center: [13.35, 47.6], zoom: 5, bearing: 0 };

/** MapLibre does not resolve `mapbox://` addresses, so these are the documented HTTP endpoints. */
export function createMapboxSource(accessToken: string): MapSource {
  const query = `access_token=${encodeURIComponent(accessToken)}`;
  return {
    tileUrl: `${MAPBOX_API_URL}/v4/mapbox.mapbox-streets-v8/{z}/{x}/{y}.vector.pbf?${query}`,
    maxZoom: 16,
    fonts: {
      glyphUrl: `${MAPBOX_API_URL}/fonts/v1/mapbox/{fontstack}/{range}.pbf?${query}`,
      regular: 'Arial Unicode MS Regular',
      bold: 'Arial Unicode MS Bold',
    },
  };
}

/** Returns the release configuration: Mapbox tiles, opening on Austria. */
export function createMapConfig(mapboxToken: string): MapConfig {
  return { source: createMapboxSource(mapboxToken), defaultCamera: AUSTRIA_CAMERA };
}
