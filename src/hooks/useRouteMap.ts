import { useCallback, useMemo } from 'react';

import { focusCamera, type Viewport } from '../geometry/camera';
import type { Coordinate } from '../geometry/coordinates';
import { fitRouteCamera } from '../geometry/routeCamera';
import { getDistanceToRouteM } from '../geometry/routeLine';
import type { DevicePosition } from '../platform/adapters';
import type { MapOverlay } from '../platform/map';
import { useAppConfig } from '../platform/PlatformContext';
import { createPositionOverlay } from '../services/map/pointOverlays';
import { createRouteOverlays } from '../services/map/routeOverlays';
import { useTheme } from '../theme';
import { useMapCamera, type MapCameraController } from './useMapCamera';

const FOLLOW_ZOOM = 16;
/** Further from the route, the follow zoom would show the dot alone, so both are framed. */
const MAX_FOLLOW_DISTANCE_M = 150;

export interface RouteMap {
  camera: MapCameraController;
  overlays: MapOverlay[];
  /** Null without a position. */
  distanceToRouteM: number | null;
}

/** Route detail's layers and camera: the whole route, or the runner's position while following. */
export function useRouteMap(
  coordinates: Coordinate[],
  bearing: number,
  position: DevicePosition | null,
): RouteMap {
  const { fonts } = useAppConfig().map.source;
  const { scheme } = useTheme();

  // Memoised apart, so that a new position does not send the route to the map again.
  const routeOverlays = useMemo(
    () => createRouteOverlays(coordinates, scheme, fonts),
    [coordinates, scheme, fonts],
  );
  const positionOverlay = useMemo(
    () => createPositionOverlay(position, scheme),
    [position, scheme],
  );

  const runner = useMemo(() => {
    if (position === null) return null;
    const coordinate: Coordinate = [position.lon, position.lat];
    return { coordinate, distanceToRouteM: getDistanceToRouteM(coordinates, coordinate) };
  }, [coordinates, position]);

  const framing = useCallback(
    (viewport: Viewport) => {
      if (runner === null) return fitRouteCamera(coordinates, bearing, viewport);
      if (runner.distanceToRouteM > MAX_FOLLOW_DISTANCE_M) {
        return fitRouteCamera([...coordinates, runner.coordinate], bearing, viewport);
      }
      return focusCamera({ center: runner.coordinate, zoom: FOLLOW_ZOOM, bearing }, viewport);
    },
    [coordinates, bearing, runner],
  );

  return {
    camera: useMapCamera(framing),
    overlays: [...routeOverlays, positionOverlay],
    distanceToRouteM: runner?.distanceToRouteM ?? null,
  };
}
