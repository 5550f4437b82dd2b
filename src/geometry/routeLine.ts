import CheapRuler from 'cheap-ruler';

import { normalizeBearing, type Coordinate } from './coordinates';

/** A loop may end a few metres from its start, across a street. */
const LOOP_TOLERANCE_M = 30;

/** The share at each end of an interval that takes no direction mark. */
const INTERVAL_MARGIN = 0.2;

/** The ruler is accurate to about 0.1% within 500 km of its latitude, on either side of ±180°. */
function createRuler(coordinates: readonly Coordinate[]): CheapRuler {
  return new CheapRuler(coordinates[0]?.[1] ?? 0, 'meters');
}

export function getEndpoints(coordinates: Coordinate[]): { start: Coordinate; end: Coordinate } {
  const [start, end] = [coordinates[0], coordinates.at(-1)];
  if (start === undefined || end === undefined) {
    throw new RangeError('coordinates must not be empty');
  }
  return { start, end };
}

/** Returns the straight distance from the start to the finish, or null if the route is a loop. */
export function getFinishDistanceM(coordinates: Coordinate[]): number | null {
  const { start, end } = getEndpoints(coordinates);
  const distanceM = createRuler(coordinates).distance(start, end);
  return distanceM > LOOP_TOLERANCE_M ? distanceM : null;
}

/** Returns the compass bearing from the start to the point `distanceM` along the route. */
export function getStartBearing(coordinates: Coordinate[], distanceM: number): number {
  const ruler = createRuler(coordinates);
  const { start } = getEndpoints(coordinates);
  return normalizeBearing(ruler.bearing(start, ruler.along(coordinates, distanceM)));
}

/** Returns the position of kilometre 1, 2, … Omits one that the finish marker would cover. */
export function getKilometerMarks(coordinates: Coordinate[]): Coordinate[] {
  const ruler = createRuler(coordinates);
  const markCount = Math.floor((ruler.lineDistance(coordinates) - LOOP_TOLERANCE_M) / 1000);
  return Array.from({ length: markCount }, (_, index) =>
    ruler.along(coordinates, (index + 1) * 1000),
  );
}

export interface DirectionMark {
  coordinate: Coordinate;
  /** The compass direction of travel. */
  bearing: number;
}

/**
 * Returns one mark for each `spacingM` of the route, halfway along the longest straight piece in
 * the middle of that interval, so that it shows a street's direction and not a corner's.
 */
export function getDirectionMarks(coordinates: Coordinate[], spacingM: number): DirectionMark[] {
  const ruler = createRuler(coordinates);
  const marks: (DirectionMark & { pieceLengthM: number })[] = [];
  let segmentStartM = 0;
  coordinates.forEach((end, index) => {
    const start = coordinates[index - 1] ?? end;
    const segmentEndM = segmentStartM + ruler.distance(start, end);
    const firstInterval = Math.floor(segmentStartM / spacingM);
    for (let interval = firstInterval; interval * spacingM < segmentEndM; interval++) {
      const pieceStartM = Math.max(segmentStartM, (interval + INTERVAL_MARGIN) * spacingM);
      const pieceEndM = Math.min(segmentEndM, (interval + 1 - INTERVAL_MARGIN) * spacingM);
      const pieceLengthM = pieceEndM - pieceStartM;
      if (pieceLengthM <= (marks[interval]?.pieceLengthM ?? 0)) continue;
      marks[interval] = {
        coordinate: ruler.along([start, end], pieceStartM + pieceLengthM / 2 - segmentStartM),
        bearing: normalizeBearing(ruler.bearing(start, end)),
        pieceLengthM,
      };
    }
    segmentStartM = segmentEndM;
  });
  return marks;
}

/** Returns the distance from `position` to the nearest point of the route. */
export function getDistanceToRouteM(coordinates: Coordinate[], position: Coordinate): number {
  const ruler = createRuler(coordinates);
  return ruler.distance(position, ruler.pointOnLine(coordinates, position).point);
}
