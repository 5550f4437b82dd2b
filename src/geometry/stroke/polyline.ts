/** Planar polyline operations. Lengths are in the unit of the input coordinates. */

export type Point = [x: number, y: number];

export interface BoundingBox {
  center: Point;
  /** The length of the longer side. */
  extent: number;
}

export function getPoint(points: readonly Point[], index: number): Point {
  const point = points.at(index);
  if (!point) throw new RangeError(`index must be below ${points.length}, got ${index}`);
  return point;
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function measureSegmentDistance(point: Point, from: Point, to: Point): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const projection = (point[0] - from[0]) * deltaX + (point[1] - from[1]) * deltaY;
  const fraction = projection > 0 ? Math.min(1, projection / (deltaX ** 2 + deltaY ** 2)) : 0;
  return measureDistance(point, interpolatePoint(from, to, fraction));
}

export function measureLength(points: readonly Point[]): number {
  return points
    .slice(1)
    .reduce((length, point, index) => length + measureDistance(getPoint(points, index), point), 0);
}

export function computeBoundingBox(points: readonly Point[]): BoundingBox {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return {
    center: [(minX + maxX) / 2, (minY + maxY) / 2],
    extent: Math.max(0, maxX - minX, maxY - minY),
  };
}

export function scalePoints(points: readonly Point[], factor: number): Point[] {
  return points.map(([x, y]) => [x * factor, y * factor]);
}

/**
 * Walks along the polyline in straight steps of `stepLength`, and appends its last point.
 * Unlike steps of equal arc length, these skip the knots that a resting finger leaves.
 */
export function resamplePolyline(points: readonly Point[], stepLength: number): Point[] {
  let lastSample = getPoint(points, 0);
  const samples = [lastSample];
  for (const point of points) {
    let distance = measureDistance(lastSample, point);
    for (; distance >= stepLength; distance -= stepLength) {
      lastSample = interpolatePoint(lastSample, point, stepLength / distance);
      samples.push(lastSample);
    }
  }
  const lastPoint = getPoint(points, -1);
  if (samples.length > 1 && measureDistance(lastSample, lastPoint) < stepLength / 2) samples.pop();
  return [...samples, lastPoint];
}
