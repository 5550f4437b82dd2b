import { getPoint, type Point } from './polyline';

/** The turn at a sample is measured between the samples this far before and after it. */
const ARM_SAMPLE_COUNT = 5;
/** A turn this sharp is a corner whatever surrounds it. */
const CUSP_TURN_DEG = 80;
/** Jitter reaches smaller turns, so those count only between long straight sides. */
const SHARP_TURN_DEG = 42;
const SHALLOW_TURN_DEG = 22;
/** With arms twice as long, the turn doubles on a circular arc and stays equal at a corner. */
const MAX_TURN_GROWTH = 1.45;
const MAX_SHALLOW_TURN_CHANGE = 0.25;

/** Returns the change of direction at `index` in degrees: 0 straight on, 180 for a reversal. */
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
  return (Math.min(turn, 2 * Math.PI - turn) * 180) / Math.PI;
}

/** Takes the turns at one sample, measured with arms of 1, 2 and 4 times the base length. */
function isCorner(turn: number, wideTurn: number, widestTurn: number): boolean {
  if (turn > CUSP_TURN_DEG) return true;
  if (wideTurn > MAX_TURN_GROWTH * turn) return false;
  if (turn > SHARP_TURN_DEG) return true;
  return (
    wideTurn > SHALLOW_TURN_DEG && Math.abs(widestTurn / wideTurn - 1) < MAX_SHALLOW_TURN_CHANGE
  );
}

/** Returns the ascending indices of the corners of evenly spaced `samples`. */
export function findCornerIndices(samples: readonly Point[], isClosed: boolean): number[] {
  const lastIndex = samples.length - 1;
  const margin = isClosed ? 0 : Math.ceil(ARM_SAMPLE_COUNT / 2);
  const candidates: { index: number; turn: number }[] = [];
  for (let index = margin; index < lastIndex - margin; index++) {
    const turn = measureTurn(samples, index, ARM_SAMPLE_COUNT, isClosed);
    const wideTurn = measureTurn(samples, index, 2 * ARM_SAMPLE_COUNT, isClosed);
    const widestTurn = measureTurn(samples, index, 4 * ARM_SAMPLE_COUNT, isClosed);
    if (isCorner(turn, wideTurn, widestTurn)) candidates.push({ index, turn });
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
