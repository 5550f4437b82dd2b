import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJsonProperties } from 'geojson';

import { getMetersPerPoint } from '../../geometry/camera';
import { unwrapCoordinates, type Coordinate } from '../../geometry/coordinates';
import {
  getDirectionMarks,
  getEndpoints,
  getFinishDistanceM,
  getKilometerMarks,
  getStartBearing,
} from '../../geometry/routeLine';
import type { MapFonts, MapOverlay, OverlayLayer } from '../../platform/map';
import type { ColorScheme } from '../../theme/colors';
import { mapColors, type MapColors } from '../../theme/mapColors';
import { createPointOverlay, IMAGE_PIXEL_RATIO, MARKER_LAYOUT } from './pointOverlays';
import { interpolateByZoom } from './zoomExpression';

const ROUTE_WIDTHS = { 11: 3, 14: 5, 17: 8 };
const CASING_WIDTH = 4;
const DIRECTION_MIN_ZOOM = 15;
/** About 96 points at zoom 16. A whole number per kilometre avoids the kilometre marks. */
const CHEVRON_SPACING_M = 1000 / 12;

/** The distance on the screen from the start to the middle of its arrow, in points. */
const ARROW_OFFSET = 26;
const ARROW_BASE_ZOOM = 9;
const ARROW_STEP_ZOOMS = [10, 11, 12, 13, 14, 15, 16, 17, 18];

function createLineOverlay(coordinates: Coordinate[], colors: MapColors): MapOverlay {
  const source = 'route';
  const line = {
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  const casingWidth = interpolateByZoom(ROUTE_WIDTHS, CASING_WIDTH);
  return {
    id: source,
    data: { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } },
    layers: [
      {
        ...line,
        id: 'route-casing',
        paint: { 'line-color': colors.casing, 'line-width': casingWidth },
      },
      {
        ...line,
        id: 'route-line',
        paint: { 'line-color': colors.route, 'line-width': interpolateByZoom(ROUTE_WIDTHS) },
      },
    ],
  };
}

/** The chevrons are points, because MapLibre's placement along a line also puts them on corners. */
function createChevronOverlay(coordinates: Coordinate[]): MapOverlay {
  const source = 'chevrons';
  const points = getDirectionMarks(coordinates, CHEVRON_SPACING_M).map(
    ({ coordinate, bearing }, index) => ({
      coordinate,
      properties: { bearing, minZoom: DIRECTION_MIN_ZOOM + (index % 2) },
    }),
  );
  const layers = [DIRECTION_MIN_ZOOM, DIRECTION_MIN_ZOOM + 1].map<OverlayLayer>((minzoom) => ({
    id: `chevrons-from-zoom-${minzoom}`,
    type: 'symbol',
    source,
    minzoom,
    filter: ['==', ['get', 'minZoom'], minzoom],
    layout: {
      ...MARKER_LAYOUT,
      'icon-image': 'chevron',
      'icon-rotate': ['get', 'bearing'],
      'icon-rotation-alignment': 'map',
    },
  }));
  return createPointOverlay(source, points, layers);
}

/** The marks have their own source because a glyph that fails to load hides its whole source. */
function createKilometerOverlay(
  coordinates: Coordinate[],
  colors: MapColors,
  fonts: MapFonts,
): MapOverlay {
  const source = 'kilometers';
  const points = getKilometerMarks(coordinates).map((coordinate, index) => ({
    coordinate,
    properties: { label: String(index + 1) },
  }));
  return createPointOverlay(source, points, [
    {
      id: 'kilometer-marks',
      type: 'symbol',
      source,
      minzoom: DIRECTION_MIN_ZOOM,
      layout: {
        ...MARKER_LAYOUT,
        'icon-image': 'kilometer',
        'text-field': ['get', 'label'],
        'text-font': [fonts.bold],
        'text-size': 12,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.markerText },
    },
  ]);
}

/** The arrow keeps its offset on the screen, so it needs a bearing for each zoom level. */
function getArrowBearings(coordinates: Coordinate[], lat: number): GeoJsonProperties {
  return Object.fromEntries(
    [ARROW_BASE_ZOOM, ...ARROW_STEP_ZOOMS].map((zoom) => [
      `bearing${zoom}`,
      getStartBearing(coordinates, ARROW_OFFSET * getMetersPerPoint(lat, zoom + 0.5)),
    ]),
  );
}

const ARROW_ROTATION: ExpressionSpecification = [
  'step',
  ['zoom'],
  ['get', `bearing${ARROW_BASE_ZOOM}`],
  ...ARROW_STEP_ZOOMS.flatMap<number | ExpressionSpecification>((zoom) => [
    zoom,
    ['get', `bearing${zoom}`],
  ]),
];

/** At full size, the start would hide a corner of a route that is drawn small. */
function scaleStartMarker(fullSize: number): ExpressionSpecification {
  return interpolateByZoom({ 12: 0.7 * fullSize, 13: fullSize });
}

function createStartOverlay(coordinates: Coordinate[], colors: MapColors): MapOverlay {
  const source = 'start';
  const { start } = getEndpoints(coordinates);
  const point = { coordinate: start, properties: getArrowBearings(coordinates, start[1]) };
  return createPointOverlay(
    source,
    [point],
    [
      {
        id: 'start-arrow',
        type: 'symbol',
        source,
        layout: {
          ...MARKER_LAYOUT,
          'icon-image': 'arrow',
          'icon-size': scaleStartMarker(MARKER_LAYOUT['icon-size']),
          'icon-offset': [0, -ARROW_OFFSET * IMAGE_PIXEL_RATIO],
          'icon-rotate': ARROW_ROTATION,
          'icon-rotation-alignment': 'map',
        },
      },
      {
        id: 'start-disc',
        type: 'circle',
        source,
        paint: {
          'circle-radius': scaleStartMarker(10),
          'circle-color': colors.marker,
          'circle-stroke-width': 3,
          'circle-stroke-color': colors.casing,
        },
      },
    ],
  );
}

function createFinishOverlay(coordinates: Coordinate[]): MapOverlay {
  const source = 'finish';
  const isLoop = getFinishDistanceM(coordinates) === null;
  return createPointOverlay(source, isLoop ? [] : [{ coordinate: getEndpoints(coordinates).end }], [
    {
      id: 'finish-marker',
      type: 'symbol',
      source,
      layout: { ...MARKER_LAYOUT, 'icon-image': 'finish' },
    },
  ]);
}

/** Returns the route line with its direction marks, start and finish, bottom to top. */
export function createRouteOverlays(
  routeCoordinates: readonly Coordinate[],
  scheme: ColorScheme,
  fonts: MapFonts | null,
): MapOverlay[] {
  const colors = mapColors[scheme];
  const coordinates = unwrapCoordinates(routeCoordinates);
  return [
    createLineOverlay(coordinates, colors),
    createChevronOverlay(coordinates),
    ...(fonts ? [createKilometerOverlay(coordinates, colors, fonts)] : []),
    createFinishOverlay(coordinates),
    createStartOverlay(coordinates, colors),
  ];
}
