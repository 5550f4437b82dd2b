import type { MapCamera } from '../../../src/geometry/camera';
import type { MapConfig, MapFonts } from '../../../src/platform/map';
import { createMapboxSource } from '../../../src/services/map/mapConfig';
import { fontFamilies } from '../../../src/theme/typography';

/** The middle of the sample region. */
const GOTHENBURG_CAMERA: MapCamera = { center: [11.972, 57.699], zoom: 13, bearing: 0 };

/** maplibre-gl draws text from the app's loaded fonts. Phones need Mapbox's glyphs. */
const BROWSER_FONTS: MapFonts = { regular: fontFamilies.regular, bold: fontFamilies.bold };

/** Returns Mapbox's tiles if a token is set, and the development server's tile stand-in if not. */
export function createDevMapConfig(apiUrl: string, renderer: 'browser' | 'phone'): MapConfig {
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const standInSource = {
    tileUrl: `${apiUrl}/dev/tiles/{z}/{x}/{y}.pbf`,
    maxZoom: 16,
    fonts: renderer === 'browser' ? BROWSER_FONTS : null,
  };
  return {
    source: mapboxToken ? createMapboxSource(mapboxToken) : standInSource,
    defaultCamera: GOTHENBURG_CAMERA,
  };
}
