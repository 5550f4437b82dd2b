import { getPoint, type Point } from './polyline';

/** The turn at a sample is measured between the samples this far before and after it. */
const ARM_SAMPLE_COUNT = 5;
const MIN_CORNER_TURN_RAD = (38 * Math.PI) / 180;
/** A turn this sharp is a corner whatever surrounds it. */
const CUSP_TURN_RAD = (80 * Math.PI) / 180;
/** With arms twice as long, the turn doubles on a circular arc and stays equal at a corner. */
const MAX_TURN_GROWTH = 1.45;

/** Returns the change of direction at `index` in radians: 0 straight on, π for a reversal. */
function measureTurn(
  samples: readonly Point[],
  index: number,
  armSampleCount: number,
  isClosed: boolean,
): number {
  const lastIndex = samples.length - 1;
  const getNeighbour = (offset: number): Point =>
    getPoint(
      samples,
      isClosed ? (index + offset) % lastIndex : Math.min(lastIndex, Math.max(0, index + offset)),
    );
  const [x, y] = getPoint(samples, index);
  const [beforeX, beforeY] = getNeighbour(-armSampleCount);
  const [afterX, afterY] = getNeighbour(armSampleCount);
  const turn = Math.abs(Math.atan2(afterY - y, afterX - x) - Math.atan2(y - beforeY, x - beforeX));
  return Math.min(turn, 2 * Math.PI - turn);
}

/** Returns the ascending indices of the corners of evenly spaced `samples`. */
export function findCornerIndices(samples: readonly Point[], isClosed: boolean): number[] {
  const lastIndex = samples.length - 1;
  const margin = isClosed ? 0 : Math.ceil(ARM_SAMPLE_COUNT / 2);
  const candidates: { index: number; turn: number }[] = [];
  for (let index = margin; index < lastIndex - margin; index++) {
    const turn = measureTurn(samples, index, ARM_SAMPLE_COUNT, isClosed);
    if (turn < MIN_CORNER_TURN_RAD) continue;
    const wideTurn = measureTurn(samples, index, 2 * ARM_SAMPLE_COUNT, isClosed);
    if (turn > CUSP_TURN_RAD || wideTurn < MAX_TURN_GROWTH * turn) candidates.push({ index, turn });
  }

  const cornerIndices: number[] = [];
  for (const { index } of candidates.sort((first, second) => second.turn - first.turn)) {
    const isBesideSharperCorner = cornerIndices.some((cornerIndex) => {
      const gap = Math.abs(cornerIndex - index);
      return (isClosed ? Math.min(gap, lastIndex - gap) : gap) <= ARM_SAMPLE_COUNT;
    });
    if (!isBesideSharperCorner) cornerIndices.push(index);
  }
  return cornerIndices.sort((first, second) => first - second);
}
