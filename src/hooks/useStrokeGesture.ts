import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../geometry/stroke/polyline';

/** Shorter moves add nothing to the shape, and would lengthen the path that each frame parses. */
const MIN_MOVE_PT = 2;
/** Keeps the whole width of the line on the canvas. */
const CANVAS_INSET_PT = 8;
const EMPTY_PATH = 'M0 0';

interface StrokeGestureOptions {
  canvasSize: number;
  /** The line so far, whose end the next stroke continues. */
  touchPoints: Point[];
  onStrokeStart: (point: Point) => void;
  onStrokeEnd: (points: Point[]) => void;
}

/**
 * Collects one touch on the UI thread. `livePath` is the SVG path data of the touch in progress;
 * React hears only of its start and its end. A tap is a stroke of one point.
 */
export function useStrokeGesture({
  canvasSize,
  touchPoints,
  onStrokeStart,
  onStrokeEnd,
}: StrokeGestureOptions) {
  const livePath = useSharedValue(EMPTY_PATH);
  const stroke = useSharedValue<Point[]>([]);
  const lineEnd = touchPoints.at(-1);

  // Clearing only after the finished line has rendered avoids a blank frame.
  useEffect(() => {
    if (stroke.get().length === 0) livePath.set(EMPTY_PATH);
  }, [touchPoints, stroke, livePath]);

  function addPoint(event: { x: number; y: number }) {
    'worklet';
    const x = clamp(event.x, CANVAS_INSET_PT, canvasSize - CANVAS_INSET_PT);
    const y = clamp(event.y, CANVAS_INSET_PT, canvasSize - CANVAS_INSET_PT);
    const previous = stroke.get().at(-1);
    if (previous && Math.hypot(x - previous[0], y - previous[1]) < MIN_MOVE_PT) return;
    const path = previous ? livePath.get() : `M${(lineEnd ?? [x, y]).join(' ')}`;
    livePath.set(`${path}L${x.toFixed(1)} ${y.toFixed(1)}`);
    stroke.modify((points) => {
      points.push([x, y]);
      return points;
    });
    if (!previous) scheduleOnRN(onStrokeStart, [x, y]);
  }

  const gesture = Gesture.Pan()
    .withTestId('stroke-gesture')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(() => {
      const points = stroke.get();
      stroke.set([]);
      if (points.length > 0) scheduleOnRN(onStrokeEnd, points);
    });

  return { gesture, livePath };
}
