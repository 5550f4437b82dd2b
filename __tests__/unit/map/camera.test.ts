import {
  createViewport,
  fitCamera,
  focusCamera,
  getFocusCoordinate,
  MAX_ZOOM,
  projectToScreen,
  zoomCamera,
} from '../../../src/geometry/camera';
import { fitRouteCamera } from '../../../src/geometry/routeCamera';
import { createRoutePath } from '../../../src/geometry/routePath';
import { createLine, createSquare, GRAZ } from '../../support/routeLines';

const VIEWPORT = {
  width: 400,
  height: 800,
  padding: { top: 100, right: 20, bottom: 300, left: 20 },
};

/** Returns the extent of `coordinates` on the screen, from the top left corner of VIEWPORT. */
function getScreenBounds(coordinates, camera) {
  const points = projectToScreen(coordinates, camera);
  const xs = points.map(({ x }) => x + VIEWPORT.width / 2);
  const ys = points.map(({ y }) => y + VIEWPORT.height / 2);
  const bounds = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  const [left, top, right, bottom] = bounds.map(Math.round);
  return { left, top, right, bottom };
}

describe('projectToScreen', () => {
  it('draws the world 512 points wide at zoom 0', () => {
    const [point] = projectToScreen([[90, 0]], { center: [0, 0], zoom: 0, bearing: 0 });
    expect(point.x).toBeCloseTo(128);
  });

  it('draws east at the top when the bearing is 90', () => {
    const [point] = projectToScreen([[90, 0]], { center: [0, 0], zoom: 0, bearing: 90 });
    expect(point).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-128) });
  });
});

describe('fitCamera', () => {
  it.each([
    ['in Graz', GRAZ],
    ['at high latitude', [15.63, 78.22]],
    ['south of the equator', [-70.65, -33.45]],
    ['across the antimeridian', [179.995, -16.8]],
  ])('fills the padded width with a square route %s', (_location, origin) => {
    const square = createSquare(1200, origin);
    const bounds = getScreenBounds(square, fitCamera(square, 0, VIEWPORT));
    expect(bounds).toMatchObject({ left: 20, right: 380 });
  });

  it('centres the route in the padded area under a bearing', () => {
    const square = createSquare(1200);
    const { top, bottom } = getScreenBounds(square, fitCamera(square, 45, VIEWPORT));
    expect((top + bottom) / 2).toBe(300);
  });

  it('fits the rotated extent, not the north-up one', () => {
    const eastwardLine = createLine([
      [0, 0],
      [3000, 0],
    ]);
    const bounds = getScreenBounds(eastwardLine, fitCamera(eastwardLine, 90, VIEWPORT));
    expect(bounds).toEqual({ left: 200, top: 100, right: 200, bottom: 500 });
  });

  it('returns a longitude in range for a route across the antimeridian', () => {
    const { center } = fitCamera(createSquare(2000, [179.999, -16.8]), 0, VIEWPORT);
    expect(center[0]).toBeCloseTo(-179.9916, 3);
  });

  it('normalises a negative bearing, since iOS reads -1 as no bearing', () => {
    expect(fitCamera(createSquare(1000), -1, VIEWPORT).bearing).toBe(359);
  });

  it('limits the zoom for a route of a single point', () => {
    expect(fitCamera([GRAZ, GRAZ], 0, VIEWPORT).zoom).toBe(17);
  });

  it('returns a finite camera when the padding exceeds the view', () => {
    const camera = fitCamera(createSquare(1000), 0, { ...VIEWPORT, height: 200 });
    expect([...camera.center, camera.zoom].every(Number.isFinite)).toBe(true);
  });
});

describe('zoomCamera', () => {
  const camera = focusCamera({ center: GRAZ, zoom: 14, bearing: 30 }, VIEWPORT);

  it('keeps the coordinate in the middle of the padded area', () => {
    const focus = getFocusCoordinate(zoomCamera(camera, 2, VIEWPORT), VIEWPORT);
    expect(focus).toEqual([expect.closeTo(GRAZ[0], 6), expect.closeTo(GRAZ[1], 6)]);
  });

  it('stops at the maximum zoom', () => {
    expect(zoomCamera(camera, 10, VIEWPORT).zoom).toBe(MAX_ZOOM);
  });
});

describe('fitRouteCamera', () => {
  it('narrows a route that would reach the zoom buttons', () => {
    const square = createSquare(1000);
    expect(getScreenBounds(square, fitRouteCamera(square, 0, VIEWPORT)).right).toBe(312);
  });

  it('uses the full width for a route that leaves the corner empty', () => {
    const flatLine = createLine([
      [0, 0],
      [2000, 100],
    ]);
    expect(getScreenBounds(flatLine, fitRouteCamera(flatLine, 0, VIEWPORT)).right).toBe(360);
  });
});

describe('createRoutePath', () => {
  const viewport = createViewport({ width: 100, height: 100 }, 10);
  const createPath = (line) => createRoutePath(line, fitCamera(line, 0, viewport), viewport);

  it('measures the path in points', () => {
    expect(createPath(createSquare(1000)).length).toBeCloseTo(320, -0.5);
  });

  it('drops points that deviate by less than a pixel', () => {
    const jitteredLine = createLine(Array.from({ length: 2001 }, (_, i) => [i * 10, i % 2]));
    expect(createPath(jitteredLine).pathData).toBe('M10.0 50.0L90.0 50.0');
  });
});
