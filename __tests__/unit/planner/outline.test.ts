import {
  fitOutline,
  isOutlineClosed,
  normalizeOutline,
} from '../../../src/geometry/stroke/outline';
import {
  measureDistance,
  measureLength,
  measureSegmentDistance,
  scalePoints,
  type Point,
} from '../../../src/geometry/stroke/polyline';
import {
  createCircle,
  FIGURE_EIGHT,
  HEART,
  LETTER_M,
  sampleCurve,
  simulateFinger,
  SPIRAL,
  STAR,
} from '../../support/strokes';

const SEEDS = [1, 2, 3, 4, 5];
const SHAPES = Object.entries({ STAR, HEART, LETTER_M, FIGURE_EIGHT, SPIRAL });
const SCRIBBLE = sampleCurve((angle) => [
  170 + 140 * Math.sin(23 * angle),
  170 + 140 * Math.sin(29 * angle),
]);

function drawOutline(path: Point[], seed = 1) {
  return fitOutline(simulateFinger(path, { seed }))!;
}

function measurePathDistance(point: Point, path: Point[]) {
  return Math.min(
    ...path.slice(1).map((to, index) => measureSegmentDistance(point, path[index], to)),
  );
}

function countTurns(outline: Point[]) {
  return outline
    .slice(2)
    .filter((to, index) => measureSegmentDistance(outline[index + 1], outline[index], to) > 0.01)
    .length;
}

describe('fitOutline', () => {
  it.each([...SHAPES, ['SCRIBBLE', SCRIBBLE]])('returns 64 points for %s', (_name, path) => {
    expect(drawOutline(path as Point[])).toHaveLength(64);
  });

  it('returns 64 distinct points for a short line between two taps', () => {
    const outline = fitOutline([
      [0, 0],
      [50, 0],
    ])!;

    expect(new Set(outline.map(String)).size).toBe(64);
  });

  it.each(SHAPES)('stays within 6 points of the intended %s', (_name, path) => {
    const distances = drawOutline(path).map((point) => measurePathDistance(point, path));

    expect(Math.max(...distances)).toBeLessThan(6);
  });

  it.each(SHAPES)('removes the length that jitter adds to %s', (_name, path) => {
    expect(measureLength(drawOutline(path)) / measureLength(path)).toBeCloseTo(1, 1);
  });

  it.each(SEEDS)('keeps every corner of a star with seed %i', (seed) => {
    const outline = drawOutline(STAR, seed);

    const distances = STAR.map((corner) =>
      Math.min(...outline.map((point) => measureDistance(point, corner))),
    );
    expect(Math.max(...distances)).toBeLessThan(8);
  });

  it.each(SEEDS)('keeps the shallow corners of a house with seed %i', (seed) => {
    const house: Point[] = [
      [80, 300],
      [80, 160],
      [170, 40],
      [260, 160],
      [260, 300],
      [80, 300],
    ];

    expect(countTurns(drawOutline(house, seed))).toBe(4);
  });

  it('straightens the sides between corners', () => {
    expect(countTurns(drawOutline(LETTER_M))).toBe(3);
  });

  it('keeps the order of a self-crossing stroke', () => {
    const outline = drawOutline(FIGURE_EIGHT);

    const quadrants = outline
      .filter(([x, y]) => Math.abs(x - 170) > 30 && Math.abs(y - 170) > 30)
      .map(([x, y]) => `${y > 170 ? 'bottom' : 'top'} ${x > 170 ? 'right' : 'left'}`);
    expect([...new Set(quadrants)]).toEqual([
      'bottom right',
      'top left',
      'bottom left',
      'top right',
    ]);
  });

  it('ignores the knot of a resting finger', () => {
    const knot = Array.from({ length: 200 }, (_, index): Point => [
      150 + Math.sin(index),
      Math.cos(index),
    ]);

    expect(measureLength(fitOutline([[0, 0], ...knot, [300, 0]])!)).toBeCloseTo(300, 0);
  });

  it('closes a stroke that ends within 24 points of its start', () => {
    const outline = fitOutline(createCircle(120, 0.97))!;

    expect(outline[63]).toEqual(outline[0]);
  });

  it('leaves a stroke open that ends over 24 points from its start', () => {
    expect(isOutlineClosed(fitOutline(createCircle(120, 0.96))!)).toBe(false);
  });

  it('cuts the overshoot of a closed stroke', () => {
    const outline = fitOutline([
      [45, 60],
      [290, 60],
      [290, 290],
      [60, 290],
      [60, 45],
    ])!;

    expect(Math.min(...outline.flat())).toBeGreaterThan(57);
  });

  it.each([
    ['no touch', []],
    ['a dot', [[10, 10]]],
    ['a shape under 48 points across', createCircle(23)],
  ])('returns null for %s', (_name, touchPoints) => {
    expect(fitOutline(touchPoints as Point[])).toBeNull();
  });
});

describe('normalizeOutline', () => {
  it('centres the shorter side and keeps the aspect ratio', () => {
    expect(
      normalizeOutline([
        [100, 100],
        [300, 150],
      ]),
    ).toEqual([
      [0, 0.375],
      [1, 0.625],
    ]);
  });

  it('gives the same points at any scale', () => {
    expect(normalizeOutline(scalePoints(STAR, 4))).toEqual(normalizeOutline(STAR));
  });

  it.each(SHAPES)('maps %s onto the range from 0 to 1', (_name, path) => {
    const values = normalizeOutline(drawOutline(path)).flat();

    expect([Math.min(...values), Math.max(...values)]).toEqual([0, 1]);
  });
});
