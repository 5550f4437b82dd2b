import CheapRuler from 'cheap-ruler';

import { wrapLongitude, type Coordinate } from '../../src/geometry/coordinates';

export const GRAZ: Coordinate = [15.44, 47.07];

/** Converts [east, north] offsets in metres from `origin` to coordinates. */
export function createLine(offsetsM: number[][], origin = GRAZ): Coordinate[] {
  const ruler = new CheapRuler(origin[1], 'meters');
  return offsetsM.map(([eastM, northM]) => {
    const [lon, lat] = ruler.offset(origin, eastM, northM);
    return [wrapLongitude(lon), lat];
  });
}

/** Returns a square loop that leaves `origin` eastwards and runs anticlockwise. */
export function createSquare(sideM: number, origin = GRAZ): Coordinate[] {
  const corners = [
    [0, 0],
    [sideM, 0],
    [sideM, sideM],
    [0, sideM],
    [0, 0],
  ];
  return createLine(corners, origin);
}
