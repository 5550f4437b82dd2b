import { getPoint, measureDistance, type Point } from './polyline';

/** A stroke that ends this close to its start is a closed shape. */
export const CLOSING_RADIUS_PT = 24;

/** The gap is spread over a part of the stroke this many times as long as the gap. */
const GAP_BLEND_RATIO = 4;
/** The cost of cut length against that of the gap. It keeps a thin tip that holds both ends. */
const TRIM_COST_RATIO = 0.25;

/** Tells whether the stroke left the closing radius of its start and then ended inside it. */
export function isStrokeClosed(points: readonly Point[]): boolean {
  const isOutside = (point: Point): boolean =>
    measureDistance(getPoint(points, 0), point) > CLOSING_RADIUS_PT;
  return points.some(isOutside) && !isOutside(getPoint(points, -1));
}

/** Cuts both ends where they pass closest to each other, which removes any overshoot. */
function trimOvershoot(samples: readonly Point[], stepLength: number): Point[] {
  const windowSampleCount = Math.min((1.5 * CLOSING_RADIUS_PT) / stepLength, samples.length / 4);
  let closest = { startIndex: 0, endIndex: samples.length - 1, cost: Infinity };
  for (let startIndex = 0; startIndex < windowSampleCount; startIndex++) {
    for (let endOffset = 0; endOffset < windowSampleCount; endOffset++) {
      const endIndex = samples.length - 1 - endOffset;
      const gap = measureDistance(getPoint(samples, startIndex), getPoint(samples, endIndex));
      const cost = gap + TRIM_COST_RATIO * (startIndex + endOffset) * stepLength;
      if (cost < closest.cost) closest = { startIndex, endIndex, cost };
    }
  }
  return samples.slice(closest.startIndex, closest.endIndex + 1);
}

/**
 * Joins the ends of `samples`, which lie `stepLength` apart, without a spur or a notch.
 * The last point of the result equals the first.
 */
export function closeStroke(samples: readonly Point[], stepLength: number): Point[] {
  const trimmed = trimOvershoot(samples, stepLength);
  const start = getPoint(trimmed, 0);
  const end = getPoint(trimmed, -1);
  const gapSampleCount = measureDistance(start, end) / stepLength;
  const blendSampleCount = Math.min(1 + GAP_BLEND_RATIO * gapSampleCount, trimmed.length / 4);
  const blended = trimmed.slice(0, -1).map(([x, y], index): Point => {
    const weight = Math.max(0, 1 - (trimmed.length - 1 - index) / blendSampleCount);
    return [x + (start[0] - end[0]) * weight, y + (start[1] - end[1]) * weight];
  });
  return [...blended, start];
}
