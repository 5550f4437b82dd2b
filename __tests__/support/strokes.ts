import motifOutlines from '../../server/runeline/motifs/motifs.json';
import { resamplePolyline, type Point } from '../../src/geometry/stroke/polyline';

function createRandom(seed: number) {
  let state = seed * 7919;
  return () => {
    state = (state * 48271) % 2147483647;
    return (state / 2147483647) * 2 - 1;
  };
}

/** Follows `path` like a finger: uneven speed, a slow wobble and sensor noise of `jitterPt`. */
export function simulateFinger(path: Point[], { seed = 1, jitterPt = 1.5 } = {}): Point[] {
  const random = createRandom(seed);
  const densePath = resamplePolyline(path, 0.5);
  const touchPoints: Point[] = [];
  let [wobbleX, wobbleY] = [0, 0];
  for (let index = 0; index < densePath.length; index += Math.round(7 + 6 * random())) {
    wobbleX = 0.85 * wobbleX + 0.5 * jitterPt * random();
    wobbleY = 0.85 * wobbleY + 0.5 * jitterPt * random();
    const [x, y] = densePath[index];
    touchPoints.push([x + wobbleX + jitterPt * random(), y + wobbleY + jitterPt * random()]);
  }
  return touchPoints;
}

/** Samples `getPoint` at angles from 0 to `turnCount` full turns. */
export function sampleCurve(getPoint: (angle: number) => Point, turnCount = 1): Point[] {
  return Array.from({ length: 401 }, (_, index) =>
    getPoint((index / 400) * turnCount * 2 * Math.PI),
  );
}

export function createCircle(radius: number, turnCount = 1): Point[] {
  return sampleCurve(
    (angle) => [170 + radius * Math.cos(angle), 170 + radius * Math.sin(angle)],
    turnCount,
  );
}

export const STAR = Array.from({ length: 11 }, (_, index): Point => {
  const radius = index % 2 === 0 ? 140 : 56;
  const angle = (index * Math.PI) / 5;
  return [170 + radius * Math.sin(angle), 180 - radius * Math.cos(angle)];
});

export const HEART = motifOutlines.heart.map(([x, y]): Point => [40 + 260 * x, 40 + 260 * y]);

export const LETTER_M: Point[] = [
  [50, 290],
  [60, 60],
  [170, 220],
  [280, 60],
  [290, 290],
];

export const FIGURE_EIGHT = sampleCurve((angle) => [
  170 + 140 * Math.cos(angle),
  170 + 70 * Math.sin(2 * angle),
]);

export const SPIRAL = sampleCurve(
  (angle) => [170 + (15 + 7 * angle) * Math.cos(angle), 170 + (15 + 7 * angle) * Math.sin(angle)],
  3,
);
