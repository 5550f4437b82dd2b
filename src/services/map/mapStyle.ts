import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Language } from '../../i18n/languages';
import type { MapSource } from '../../platform/map';
import type { ColorScheme } from '../../theme/colors';
import { mapColors } from '../../theme/mapColors';
import { createBaseLayers, TILE_SOURCE_ID } from './baseLayers';
import { createLabelLayers } from './labelLayers';

/**
 * Returns the base map's style. A null `labelLanguage` omits the labels.
 *
 * The source has no `attribution`, which the native snapshotters would print into each mini map;
 * `MapAttribution` shows it instead.
 */
export function createMapStyle(
  { tileUrl, maxZoom, fonts }: MapSource,
  scheme: ColorScheme,
  labelLanguage: Language | null,
): StyleSpecification {
  const colors = mapColors[scheme];
  const labelLayers = fonts && labelLanguage ? createLabelLayers(colors, fonts, labelLanguage) : [];
  return {
    version: 8,
    ...(fonts?.glyphUrl && { glyphs: fonts.glyphUrl }),
    sources: { [TILE_SOURCE_ID]: { type: 'vector', tiles: [tileUrl], maxzoom: maxZoom } },
    layers: [...createBaseLayers(colors), ...labelLayers],
  };
}
