import type { GeoJsonProperties } from 'geojson';

import { getMetersPerPoint, MAX_ZOOM } from '../../geometry/camera';
import type { Coordinate } from '../../geometry/coordinates';
import type { DevicePosition } from '../../platform/adapters';
import type { MapOverlay, OverlayLayer } from '../../platform/map';
import type { ColorScheme } from '../../theme/colors';
import { mapColors } from '../../theme/mapColors';

/** Pixels per point in the marker images. `icon-offset` is measured in those pixels. */
export const IMAGE_PIXEL_RATIO = 3;

/** Every marker is drawn at its size in points, and never hidden by another symbol. */
export const MARKER_LAYOUT = {
  'icon-size': 1 / IMAGE_PIXEL_RATIO,
  'icon-allow-overlap': true,
} as const;

interface OverlayPoint {
  coordinate: Coordinate;
  properties?: GeoJsonProperties;
}

export function createPointOverlay(
  id: string,
  points: OverlayPoint[],
  layers: OverlayLayer[],
): MapOverlay {
  return {
    id,
    data: {
      type: 'FeatureCollection',
      features: points.map(({ coordinate, properties = {} }) => ({
        type: 'Feature',
        properties,
        geometry: { type: 'Point', coordinates: coordinate },
      })),
    },
    layers,
  };
}

/** Returns Home's start pin. The overlay is empty while `start` is null. */
export function createPinOverlay(start: { lat: number; lon: number } | null): MapOverlay {
  const source = 'pin';
  return createPointOverlay(source, start ? [{ coordinate: [start.lon, start.lat] }] : [], [
    {
      id: 'pin-marker',
      type: 'symbol',
      source,
      // The image's anchor dot lies 6 points above its bottom edge.
      layout: {
        ...MARKER_LAYOUT,
        'icon-image': 'pin',
        'icon-anchor': 'bottom',
        'icon-offset': [0, 6 * IMAGE_PIXEL_RATIO],
      },
    },
  ]);
}

function createPositionPoint({ lat, lon, accuracyM }: DevicePosition): OverlayPoint {
  const radiusAtMaxZoom = (accuracyM ?? 0) / getMetersPerPoint(lat, MAX_ZOOM);
  return { coordinate: [lon, lat], properties: { radiusAtMaxZoom } };
}

/** Returns the position dot and its accuracy circle. The overlay is empty without a position. */
export function createPositionOverlay(
  position: DevicePosition | null,
  scheme: ColorScheme,
): MapOverlay {
  const colors = mapColors[scheme];
  const source = 'position';
  return createPointOverlay(source, position ? [createPositionPoint(position)] : [], [
    {
      id: 'position-accuracy',
      type: 'circle',
      source,
      paint: {
        // Doubling with each zoom level keeps the radius constant on the ground.
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          0,
          0,
          MAX_ZOOM,
          ['get', 'radiusAtMaxZoom'],
        ],
        'circle-color': colors.position,
        'circle-opacity': 0.16,
        'circle-stroke-color': colors.position,
        'circle-stroke-opacity': 0.4,
        'circle-stroke-width': 1,
      },
    },
    {
      id: 'position-dot',
      type: 'circle',
      source,
      paint: {
        'circle-radius': 8,
        'circle-color': colors.position,
        'circle-stroke-width': 3,
        'circle-stroke-color': colors.positionRing,
      },
    },
  ]);
}
