import { useMemo, useState } from 'react';

import type { UnitPoint } from '../geometry/motifs';
import { isStrokeClosed } from '../geometry/stroke/closure';
import { fitOutline, isOutlineClosed } from '../geometry/stroke/outline';
import { scalePoints, type Point } from '../geometry/stroke/polyline';
import { useHaptics } from './useHaptics';

/** The touches of one continuous line, as fractions of the canvas. */
type Strokes = UnitPoint[][];

export type DrawingStatus = 'empty' | 'tooSmall' | 'open' | 'closed';

export interface Drawing {
  strokes: Strokes;
  status: DrawingStatus;
  /** The touch positions of all strokes, in screen points. */
  touchPoints: Point[];
  /** The 64 points in screen points, or null while the drawing is empty or too small. */
  outline: Point[] | null;
  canUndo: boolean;
  /** Extends the line with `points`, in screen points. */
  addStroke: (points: Point[]) => void;
  undoChange: () => void;
  clearStrokes: () => void;
}

function getStatus(touchPoints: Point[], outline: Point[] | null): DrawingStatus {
  if (outline === null) return touchPoints.length === 0 ? 'empty' : 'tooSmall';
  return isOutlineClosed(outline) ? 'closed' : 'open';
}

/** The line on a square canvas of `canvasSize` points, with its undo history. */
export function useDrawing(initialStrokes: Strokes, canvasSize: number): Drawing {
  const playHaptic = useHaptics();
  const [history, setHistory] = useState<Strokes[]>(() => [
    ...initialStrokes.map((_, strokeCount) => initialStrokes.slice(0, strokeCount)),
    initialStrokes,
  ]);
  const strokes = history.at(-1) ?? initialStrokes;
  const touchPoints = useMemo(() => scalePoints(strokes.flat(), canvasSize), [strokes, canvasSize]);
  const outline = useMemo(() => fitOutline(touchPoints), [touchPoints]);

  function addStroke(points: Point[]) {
    if (isStrokeClosed([...touchPoints, ...points])) playHaptic('impact');
    const stroke = scalePoints(points, 1 / canvasSize);
    setHistory((previous) => [...previous, [...(previous.at(-1) ?? []), stroke]]);
  }

  return {
    strokes,
    status: getStatus(touchPoints, outline),
    touchPoints,
    outline,
    canUndo: history.length > 1,
    addStroke,
    undoChange: () => setHistory(history.slice(0, -1)),
    clearStrokes: () => setHistory([...history, []]),
  };
}
