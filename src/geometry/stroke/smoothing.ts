import {
  getPoint,
  interpolatePoint,
  measureDistance,
  measureSegmentDistance,
  type Point,
} from './polyline';

/** A side is straight within this many steps of its chord, plus this fraction of its length. */
const STRAIGHT_TOLERANCE_STEPS = 1;
const STRAIGHT_TOLERANCE_RATIO = 0.02;

/**
 * Applies a 1-2-1 filter `passCount` times to evenly spaced `samples`, which is a Gaussian with a
 * variance of `passCount` / 2 samples. The corners, and the ends of an open stroke, stay fixed.
 */
export function smoothSamples(
  samples: readonly Point[],
  cornerIndices: readonly number[],
  isClosed: boolean,
  passCount: number,
): Point[] {
  const fixedIndices = new Set(
    isClosed ? cornerIndices : [0, ...cornerIndices, samples.length - 1],
  );
  let points = isClosed ? samples.slice(0, -1) : [...samples];
  for (let pass = 0; pass < passCount; pass++) {
    points = points.map((point, index, previous) => {
      if (fixedIndices.has(index)) return point;
      const before = getPoint(previous, index - 1);
      const after = getPoint(previous, (index + 1) % previous.length);
      return interpolatePoint(point, interpolatePoint(before, after, 0.5), 0.5);
    });
  }
  return isClosed ? [...points, getPoint(points, 0)] : points;
}

/** Replaces each nearly straight side between two corners with its chord. */
export function straightenSides(
  samples: readonly Point[],
  cornerIndices: readonly number[],
  stepLength: number,
): Point[] {
  const endIndices = [...cornerIndices, samples.length - 1];
  const sides = endIndices.flatMap((endIndex, sideIndex) => {
    const startIndex = endIndices[sideIndex - 1] ?? 0;
    const start = getPoint(samples, startIndex);
    const end = getPoint(samples, endIndex);
    const side = samples.slice(startIndex, endIndex);
    const tolerance =
      STRAIGHT_TOLERANCE_STEPS * stepLength +
      STRAIGHT_TOLERANCE_RATIO * measureDistance(start, end);
    const isStraight = side.every((point) => measureSegmentDistance(point, start, end) < tolerance);
    return isStraight
      ? side.map((_, index) => interpolatePoint(start, end, index / side.length))
      : side;
  });
  return [...sides, getPoint(samples, -1)];
}
