import { sizes, spacing } from '../theme/tokens';
import { fitCamera, projectToScreen, type MapCamera, type Viewport } from './camera';
import type { Coordinate } from './coordinates';

const ROUTE_MARGIN = spacing.xxl;
/** On a short screen, the margin takes at most this share of the free height on each side. */
const MAX_MARGIN_SHARE = 0.12;

/** The zoom buttons, in the bottom right corner of the free area. */
const ZOOM_CONTROL_SIZE = { width: sizes.touchTarget, height: 2 * sizes.touchTarget + spacing.sm };

/** Returns the camera that shows a whole route clear of the panels and of the zoom buttons. */
export function fitRouteCamera(
  coordinates: readonly Coordinate[],
  bearing: number,
  { width, height, padding: { top, right, bottom, left } }: Viewport,
): MapCamera {
  const margin = Math.min(ROUTE_MARGIN, (height - top - bottom) * MAX_MARGIN_SHARE);
  // The side padding already holds the controls' distance from the edge of the screen.
  const sideMargin = ROUTE_MARGIN - spacing.md;

  function fitWithRightPadding(rightPadding: number): MapCamera {
    const padding = {
      top: top + margin,
      right: rightPadding + sideMargin,
      bottom: bottom + margin,
      left: left + sideMargin,
    };
    return fitCamera(coordinates, bearing, { width, height, padding });
  }

  // Most shapes leave the corner empty, so the route shrinks only if it would reach the buttons.
  const camera = fitWithRightPadding(right);
  const cornerX = width / 2 - right - ZOOM_CONTROL_SIZE.width - sideMargin;
  const cornerY = height / 2 - bottom - ZOOM_CONTROL_SIZE.height - sideMargin;
  const isCovered = projectToScreen(coordinates, camera).some(
    ({ x, y }) => x > cornerX && y > cornerY,
  );
  return isCovered ? fitWithRightPadding(right + ZOOM_CONTROL_SIZE.width) : camera;
}
