import {
  getDirectionMarks,
  getDistanceToRouteM,
  getFinishDistanceM,
  getKilometerMarks,
  getStartBearing,
} from '../../../src/geometry/routeLine';
import { createLine, createSquare } from '../../support/routeLines';

const ANTIMERIDIAN_ORIGIN = [179.995, -16.8];

describe('getFinishDistanceM', () => {
  it('returns null for a loop', () => {
    expect(getFinishDistanceM(createSquare(500))).toBeNull();
  });

  it('returns the straight distance for an open route', () => {
    expect(getFinishDistanceM(createSquare(500).slice(0, 4))).toBeCloseTo(500, 0);
  });
});

describe('getKilometerMarks', () => {
  it('puts each mark at a whole kilometre along the route', () => {
    const [[lon, lat]] = createLine([[800, 200]]);
    const [firstMark] = getKilometerMarks(createSquare(800));
    expect(firstMark).toEqual([expect.closeTo(lon, 6), expect.closeTo(lat, 6)]);
  });

  it('omits the mark that would cover the finish', () => {
    expect(getKilometerMarks(createSquare(1001))).toHaveLength(3);
  });

  it('returns no marks for a route of zero length', () => {
    expect(getKilometerMarks(createSquare(0))).toEqual([]);
  });

  it('measures the short way across the antimeridian', () => {
    expect(getKilometerMarks(createSquare(1100, ANTIMERIDIAN_ORIGIN))).toHaveLength(4);
  });
});

describe('getDirectionMarks', () => {
  const getBearings = (line) =>
    getDirectionMarks(line, 100).map(({ bearing }) => Math.round(bearing));

  it('gives each interval a mark in the direction of travel', () => {
    expect(getBearings(createSquare(200))).toEqual([90, 90, 0, 0, 270, 270, 180, 180]);
  });

  it('ignores a short jog in the middle of an interval', () => {
    const line = createLine([
      [0, 0],
      [48, 0],
      [48, 4],
      [96, 4],
    ]);
    expect(getBearings(line)).toEqual([90]);
  });
});

describe('getStartBearing', () => {
  it('follows the first street over a short distance', () => {
    expect(getStartBearing(createSquare(500), 100)).toBeCloseTo(90);
  });

  it('points past the first corner over a long distance', () => {
    expect(getStartBearing(createSquare(500), 1000)).toBeCloseTo(45);
  });
});

describe('getDistanceToRouteM', () => {
  it('measures to the nearest segment, not the nearest vertex', () => {
    const [position] = createLine([[500, -40]]);
    expect(getDistanceToRouteM(createSquare(1000), position)).toBeCloseTo(40, 0);
  });

  it('measures across the antimeridian', () => {
    const [position] = createLine([[900, -40]], ANTIMERIDIAN_ORIGIN);
    const square = createSquare(1000, ANTIMERIDIAN_ORIGIN);
    expect(getDistanceToRouteM(square, position)).toBeCloseTo(40, 0);
  });
});
