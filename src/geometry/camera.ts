import { normalizeBearing, unwrapLongitude, wrapLongitude, type Coordinate } from './coordinates';

/** MapLibre's camera without pitch. `center` is drawn at the centre of the whole view. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
  /** The compass direction that points up on the screen, in degrees clockwise from north. */
  bearing: number;
}

/** A position or an offset on the screen, in points: x to the right, y down. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** A view, and the margins in which no content should be placed. All values are in points. */
export interface Viewport extends ViewSize {
  padding: { top: number; right: number; bottom: number; left: number };
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 17;

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;
const MAX_MERCATOR_LAT = 85.051129;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator: the world is one unit wide, with the origin at 0° N 0° E and y pointing south. */
function projectToWorld(lon: number, lat: number): ScreenPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return {
    x: lon / 360,
    y: -Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

function unprojectFromWorld({ x, y }: ScreenPoint): Coordinate {
  return [wrapLongitude(x * 360), Math.asin(Math.tanh(-y * 2 * Math.PI)) / RADIANS_PER_DEGREE];
}

/** Returns the offset of each coordinate from the centre of the view. */
export function projectToScreen(
  coordinates: readonly Coordinate[],
  { center, zoom, bearing }: MapCamera,
): ScreenPoint[] {
  const origin = projectToWorld(...center);
  const scale = WORLD_SIZE * 2 ** zoom;
  const cos = Math.cos(bearing * RADIANS_PER_DEGREE) * scale;
  const sin = Math.sin(bearing * RADIANS_PER_DEGREE) * scale;
  return coordinates.map(([lon, lat]) => {
    const point = projectToWorld(unwrapLongitude(lon, center[0]), lat);
    const east = point.x - origin.x;
    const south = point.y - origin.y;
    return { x: east * cos + south * sin, y: south * cos - east * sin };
  });
}

/** Returns the coordinate drawn at `offset` from the centre of the view. */
export function unprojectFromScreen(
  offset: ScreenPoint,
  { center, zoom, bearing }: MapCamera,
): Coordinate {
  const origin = projectToWorld(...center);
  const scale = WORLD_SIZE * 2 ** zoom;
  const cos = Math.cos(bearing * RADIANS_PER_DEGREE) / scale;
  const sin = Math.sin(bearing * RADIANS_PER_DEGREE) / scale;
  return unprojectFromWorld({
    x: origin.x + offset.x * cos - offset.y * sin,
    y: origin.y + offset.x * sin + offset.y * cos,
  });
}

/** Returns the offset of the middle of the padded area from the centre of the view. */
function getFocusOffset({ padding }: Viewport): ScreenPoint {
  return { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 };
}

/** Returns the coordinate drawn in the middle of the padded area. */
export function getFocusCoordinate(camera: MapCamera, viewport: Viewport): Coordinate {
  return unprojectFromScreen(getFocusOffset(viewport), camera);
}

/** Returns the camera that draws `target.center` in the middle of the padded area. */
export function focusCamera(target: MapCamera, viewport: Viewport): MapCamera {
  const { x, y } = getFocusOffset(viewport);
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, target.zoom));
  return {
    center: unprojectFromScreen({ x: -x, y: -y }, { ...target, zoom }),
    zoom,
    bearing: normalizeBearing(target.bearing),
  };
}

/** Returns `camera` zoomed by `zoomDelta` levels around the middle of the padded area. */
export function zoomCamera(camera: MapCamera, zoomDelta: number, viewport: Viewport): MapCamera {
  const center = getFocusCoordinate(camera, viewport);
  return focusCamera({ ...camera, center, zoom: camera.zoom + zoomDelta }, viewport);
}

/**
 * Returns the closest camera at `bearing` that shows all `coordinates` within the padded area.
 *
 * The native SDKs cannot do this: iOS fits bounds at the old bearing and Android at the new one.
 */
export function fitCamera(
  coordinates: readonly Coordinate[],
  bearing: number,
  viewport: Viewport,
): MapCamera {
  const [firstCoordinate] = coordinates;
  if (firstCoordinate === undefined) throw new RangeError('coordinates must not be empty');

  const worldCamera = { center: firstCoordinate, zoom: 0, bearing };
  // The first coordinate projects to the origin.
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0];
  for (const { x, y } of projectToScreen(coordinates, worldCamera)) {
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }

  const { width, height, padding } = viewport;
  const scale = Math.min(
    Math.max(1, width - padding.left - padding.right) / (maxX - minX),
    Math.max(1, height - padding.top - padding.bottom) / (maxY - minY),
  );
  const center = unprojectFromScreen({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, worldCamera);
  return focusCamera({ center, zoom: Math.min(MAX_FIT_ZOOM, Math.log2(scale)), bearing }, viewport);
}

/** Returns a viewport with the same padding on every side. */
export function createViewport({ width, height }: ViewSize, padding: number): Viewport {
  return {
    width,
    height,
    padding: { top: padding, right: padding, bottom: padding, left: padding },
  };
}

/** Returns the ground distance that one point covers at `lat` and `zoom`. */
export function getMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom);
}
