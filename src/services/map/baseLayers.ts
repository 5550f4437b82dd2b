import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '../../theme/mapColors';
import { interpolateByZoom, type ZoomStops } from './zoomExpression';

export const TILE_SOURCE_ID = 'streets';

/** Streets v8 repeats disputed borders and places once for each of its worldviews. */
export const WORLDVIEW_FILTER: ExpressionSpecification = [
  'match',
  ['coalesce', ['get', 'worldview'], 'all'],
  ['all', 'US'],
  true,
  false,
];

export function matchClasses(classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

interface RoadRank {
  id: string;
  classes: string[];
  color: 'street' | 'mainRoad';
  minzoom: number;
  widths: ZoomStops;
}

/** Bottom to top. */
const ROAD_RANKS: RoadRank[] = [
  {
    id: 'service',
    classes: ['service'],
    color: 'street',
    minzoom: 14,
    widths: { 14: 0.8, 16: 3, 19: 12 },
  },
  {
    id: 'street',
    classes: ['street', 'street_limited', 'pedestrian'],
    color: 'street',
    minzoom: 11,
    widths: { 11: 0.4, 13: 2, 16: 8, 19: 26 },
  },
  {
    id: 'secondary',
    classes: ['secondary', 'secondary_link', 'tertiary', 'tertiary_link'],
    color: 'street',
    minzoom: 8,
    widths: { 8: 0.4, 13: 3.6, 16: 11, 19: 32 },
  },
  {
    id: 'ramp',
    classes: ['motorway_link', 'trunk_link', 'primary_link'],
    color: 'mainRoad',
    minzoom: 11,
    widths: { 11: 0.6, 13: 1.8, 16: 7, 19: 26 },
  },
  {
    id: 'main',
    classes: ['motorway', 'trunk', 'primary'],
    color: 'mainRoad',
    minzoom: 5,
    widths: { 5: 0.5, 10: 1.6, 13: 4.6, 16: 13, 19: 38 },
  },
];

const CASING_WIDTH = 1.4;

/** Separately mapped pavements would only outline each street with dashes. */
const TRAIL_FILTER: ExpressionSpecification = [
  'all',
  matchClasses(['path', 'track']),
  ['match', ['get', 'type'], ['sidewalk', 'crossing'], false, true],
];

function createRoadLayer(
  id: string,
  filter: ExpressionSpecification,
  minzoom: number,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: TILE_SOURCE_ID,
    'source-layer': 'road',
    minzoom,
    filter: [
      'all',
      filter,
      ['!=', ['get', 'structure'], 'tunnel'],
      ['match', ['geometry-type'], ['LineString', 'MultiLineString'], true, false],
    ],
    layout: { 'line-join': 'round', 'line-cap': paint?.['line-dasharray'] ? 'butt' : 'round' },
    paint,
  };
}

function createAreaLayers(colors: MapColors): LayerSpecification[] {
  const source = TILE_SOURCE_ID;
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    {
      id: 'park',
      type: 'fill',
      source,
      'source-layer': 'landuse',
      filter: matchClasses(['park', 'wood', 'grass', 'scrub', 'cemetery', 'pitch']),
      paint: { 'fill-color': colors.park },
    },
    {
      id: 'waterway',
      type: 'line',
      source,
      'source-layer': 'waterway',
      filter: matchClasses(['river', 'canal', 'stream']),
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': colors.water, 'line-width': interpolateByZoom({ 9: 0.6, 18: 6 }) },
    },
    {
      id: 'water',
      type: 'fill',
      source,
      'source-layer': 'water',
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'building',
      type: 'fill',
      source,
      'source-layer': 'building',
      minzoom: 15,
      paint: { 'fill-color': colors.building },
    },
  ];
}

/** Returns the layers of the base map without its labels, bottom to top. */
export function createBaseLayers(colors: MapColors): LayerSpecification[] {
  return [
    ...createAreaLayers(colors),
    createRoadLayer('rail', matchClasses(['major_rail']), 11, {
      'line-color': colors.trail,
      'line-opacity': 0.22,
      'line-width': interpolateByZoom({ 11: 0.5, 18: 2 }),
    }),
    ...ROAD_RANKS.map(({ id, classes, minzoom, widths }) =>
      createRoadLayer(`road-${id}-casing`, matchClasses(classes), minzoom, {
        'line-color': colors.roadCasing,
        'line-width': interpolateByZoom(widths, CASING_WIDTH),
      }),
    ),
    createRoadLayer('trail', TRAIL_FILTER, 13, {
      'line-color': colors.trail,
      'line-opacity': interpolateByZoom({ 13: 0.25, 17: 0.75 }),
      'line-width': interpolateByZoom({ 13: 0.6, 16: 1, 19: 2 }),
      'line-dasharray': [2.5, 2],
    }),
    ...ROAD_RANKS.map(({ id, classes, color, minzoom, widths }) =>
      createRoadLayer(`road-${id}`, matchClasses(classes), minzoom, {
        'line-color': colors[color],
        'line-width': interpolateByZoom(widths),
      }),
    ),
    {
      id: 'country-border',
      type: 'line',
      source: TILE_SOURCE_ID,
      'source-layer': 'admin',
      filter: [
        'all',
        ['==', ['get', 'admin_level'], 0],
        ['!=', ['get', 'maritime'], 'true'],
        WORLDVIEW_FILTER,
      ],
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.trail, 'line-opacity': 0.6, 'line-width': 1 },
    },
  ];
}
