/** Turns the touch positions of a drawing into the outline that the search takes. */

import type { UnitPoint } from '../motifs';
import { closeStroke, isStrokeClosed } from './closure';
import { findCornerIndices } from './corners';
import {
  computeBoundingBox,
  getPoint,
  interpolatePoint,
  measureDistance,
  measureLength,
  resamplePolyline,
  type Point,
} from './polyline';
import { reduceSamples } from './reduction';
import { smoothSamples, straightenSides } from './smoothing';

const OUTLINE_POINT_COUNT = 64;
/** A smaller drawing is mostly jitter. */
const MIN_EXTENT_PT = 48;

/** The sample spacing scales with the drawing, but not below the noise of a touch screen. */
const STEPS_PER_EXTENT = 90;
const MIN_STEP_LENGTH_PT = 1.5;
/** Bounds the work for a very long stroke, whose details 64 points cannot hold anyway. */
const MAX_SAMPLE_COUNT = 1500;
/** Light smoothing, so that jitter does not count as a corner. */
const DETECTION_PASS_COUNT = 3;
const SMOOTHING_PASS_COUNT = 18;
const UNIT_PRECISION = 10_000;

/** Halves every segment until there are at least `pointCount` points. */
function subdivideSegments(points: Point[], pointCount: number): Point[] {
  if (points.length >= pointCount) return points;
  const subdivided = points.flatMap((point, index) =>
    index === 0 ? [point] : [interpolatePoint(getPoint(points, index - 1), point, 0.5), point],
  );
  return subdivideSegments(subdivided, pointCount);
}

/**
 * Returns 64 points that follow the stroke without its jitter and include its corners, in the
 * coordinates of `touchPoints` (screen points). For a closed stroke the last equals the first.
 * Returns null for a stroke under `MIN_EXTENT_PT` across.
 */
export function fitOutline(touchPoints: readonly Point[]): Point[] | null {
  const { extent } = computeBoundingBox(touchPoints);
  if (extent < MIN_EXTENT_PT) return null;
  const isClosed = isStrokeClosed(touchPoints);
  const stepLength = Math.max(
    MIN_STEP_LENGTH_PT,
    extent / STEPS_PER_EXTENT,
    measureLength(touchPoints) / MAX_SAMPLE_COUNT,
  );

  let samples = resamplePolyline(touchPoints, stepLength);
  if (isClosed) samples = resamplePolyline(closeStroke(samples, stepLength), stepLength);
  const denoised = smoothSamples(samples, [], isClosed, DETECTION_PASS_COUNT);
  const cornerIndices = findCornerIndices(denoised, isClosed);
  samples = smoothSamples(samples, cornerIndices, isClosed, SMOOTHING_PASS_COUNT);
  samples = straightenSides(samples, cornerIndices, stepLength);
  return samples.length < OUTLINE_POINT_COUNT
    ? reduceSamples(subdivideSegments(samples, OUTLINE_POINT_COUNT), [], OUTLINE_POINT_COUNT)
    : reduceSamples(samples, cornerIndices, OUTLINE_POINT_COUNT);
}

export function isOutlineClosed(outline: readonly Point[]): boolean {
  return measureDistance(getPoint(outline, 0), getPoint(outline, -1)) === 0;
}

/** Centres `outline` in the unit box, with the longer side 1 and the aspect ratio kept. */
export function normalizeOutline(outline: readonly Point[]): UnitPoint[] {
  const { center, extent } = computeBoundingBox(outline);
  const normalize = (offset: number): number =>
    Math.abs(Math.round((0.5 + offset / extent) * UNIT_PRECISION)) / UNIT_PRECISION;
  return outline.map(([x, y]) => [normalize(x - center[0]), normalize(y - center[1])]);
}
