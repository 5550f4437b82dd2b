import simplify from 'simplify-js';

import { projectToScreen, type MapCamera, type ScreenPoint, type ViewSize } from './camera';
import type { Coordinate } from './coordinates';

/** About one physical pixel. */
const SIMPLIFY_TOLERANCE = 0.35;

export interface RoutePath {
  /** The `d` attribute of an SVG path. */
  pathData: string;
  /** In points. */
  length: number;
  start: ScreenPoint | undefined;
}

/** Returns the route as `camera` shows it in a view of `size`, with the origin at the top left. */
export function createRoutePath(
  coordinates: readonly Coordinate[],
  camera: MapCamera,
  size: ViewSize,
): RoutePath {
  const points = simplify(projectToScreen(coordinates, camera), SIMPLIFY_TOLERANCE).map(
    ({ x, y }) => ({ x: x + size.width / 2, y: y + size.height / 2 }),
  );
  const length = points.reduce((sum, point, index) => {
    const previous = points[index - 1] ?? point;
    return sum + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
  const pathData = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return { pathData, length, start: points[0] };
}
