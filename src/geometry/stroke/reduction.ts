import { getPoint, measureDistance, measureSegmentDistance, type Point } from './polyline';

/** Makes a straight span split near its middle once no curve needs another point. */
const LENGTH_WEIGHT = 0.02;

interface Span {
  startIndex: number;
  endIndex: number;
  splitIndex: number;
  /** How much the polyline gains from a point at `splitIndex`. */
  gain: number;
}

function createSpan(samples: readonly Point[], startIndex: number, endIndex: number): Span {
  const start = getPoint(samples, startIndex);
  const end = getPoint(samples, endIndex);
  const span = { startIndex, endIndex, splitIndex: startIndex, gain: -Infinity };
  for (let index = startIndex + 1; index < endIndex; index++) {
    const point = getPoint(samples, index);
    const clearance = Math.min(measureDistance(start, point), measureDistance(point, end));
    const gain = measureSegmentDistance(point, start, end) + LENGTH_WEIGHT * clearance;
    if (gain > span.gain) Object.assign(span, { splitIndex: index, gain });
  }
  return span;
}

/**
 * Selects exactly `pointCount` of at least as many `samples`: both ends, the corners, and then
 * always the sample farthest from the polyline so far (Douglas-Peucker with a fixed count).
 * Corners that would take over half of the points compete like any other sample.
 */
export function reduceSamples(
  samples: readonly Point[],
  cornerIndices: readonly number[],
  pointCount: number,
): Point[] {
  const keptIndices = cornerIndices.length <= pointCount / 2 ? cornerIndices : [];
  const endIndices = [...keptIndices.filter((index) => index > 0), samples.length - 1];
  const spans = endIndices.map((endIndex, spanIndex) =>
    createSpan(samples, endIndices[spanIndex - 1] ?? 0, endIndex),
  );
  while (spans.length < pointCount - 1) {
    const span = spans.reduce((best, other) => (other.gain > best.gain ? other : best));
    spans.splice(
      spans.indexOf(span),
      1,
      createSpan(samples, span.startIndex, span.splitIndex),
      createSpan(samples, span.splitIndex, span.endIndex),
    );
  }
  return [0, ...spans.map((span) => span.endIndex)].map((index) => getPoint(samples, index));
}
