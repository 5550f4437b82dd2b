import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Language } from '../../i18n/languages';
import type { MapFonts } from '../../platform/map';
import type { MapColors } from '../../theme/mapColors';
import { matchClasses, TILE_SOURCE_ID, WORLDVIEW_FILTER } from './baseLayers';
import { interpolateByZoom } from './zoomExpression';

/** `filterrank` runs from 0 to 5 at each zoom level; lower is more prominent. */
function matchPlaces(placeClass: string, maxFilterRank: number): ExpressionSpecification {
  return [
    'all',
    matchClasses([placeClass]),
    ['<=', ['coalesce', ['get', 'filterrank'], 0], maxFilterRank],
    WORLDVIEW_FILTER,
  ];
}

/** Returns the label layers, bottom to top. Upper layers win where labels collide. */
export function createLabelLayers(
  colors: MapColors,
  fonts: MapFonts,
  language: Language,
): SymbolLayerSpecification[] {
  const name: ExpressionSpecification = ['coalesce', ['get', `name_${language}`], ['get', 'name']];
  const shared = {
    type: 'symbol',
    source: TILE_SOURCE_ID,
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
  } as const;
  const spacedCapitals = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 } as const;

  return [
    {
      ...shared,
      id: 'road-label',
      'source-layer': 'road',
      minzoom: 14,
      filter: matchClasses([
        'trunk',
        'primary',
        'secondary',
        'tertiary',
        'street',
        'street_limited',
        'pedestrian',
      ]),
      layout: {
        'symbol-placement': 'line',
        'text-field': name,
        'text-font': [fonts.regular],
        'text-size': interpolateByZoom({ 14: 10, 18: 14 }),
        'text-max-angle': 30,
        'text-padding': 8,
      },
    },
    {
      ...shared,
      id: 'district-label',
      'source-layer': 'place_label',
      minzoom: 11,
      maxzoom: 16,
      filter: matchPlaces('settlement_subdivision', 4),
      layout: {
        ...spacedCapitals,
        'text-field': name,
        'text-font': [fonts.regular],
        'text-size': interpolateByZoom({ 11: 9.5, 15: 12 }),
        'text-max-width': 8,
        'text-padding': 18,
      },
    },
    {
      ...shared,
      id: 'settlement-label',
      'source-layer': 'place_label',
      maxzoom: 15,
      filter: matchPlaces('settlement', 3),
      layout: {
        'symbol-sort-key': ['coalesce', ['get', 'symbolrank'], 0],
        'text-field': name,
        'text-font': [fonts.bold],
        'text-size': interpolateByZoom({ 4: 11, 13: 16 }),
        'text-max-width': 8,
        'text-padding': 12,
      },
    },
    {
      ...shared,
      id: 'country-label',
      'source-layer': 'place_label',
      maxzoom: 8,
      filter: matchPlaces('country', 5),
      layout: {
        ...spacedCapitals,
        'text-field': name,
        'text-font': [fonts.bold],
        'text-size': interpolateByZoom({ 1: 9, 6: 14 }),
        'text-max-width': 7,
      },
    },
  ];
}
