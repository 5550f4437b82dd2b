import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

import type { Point } from '../geometry/stroke/polyline';

const DIRECTIONS = [
  { name: 'up', x: 0, y: -1 },
  { name: 'upRight', x: 1, y: -1 },
  { name: 'right', x: 1, y: 0 },
  { name: 'downRight', x: 1, y: 1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'downLeft', x: -1, y: 1 },
  { name: 'left', x: -1, y: 0 },
  { name: 'upLeft', x: -1, y: -1 },
] as const;

/** Four steps fit between the centre and each edge. */
const STEPS_PER_CANVAS = 9;

/** Returns the canvas's screen reader actions, which draw from its centre one step at a time. */
export function useStepDrawing(
  canvasSize: number,
  lineEnd: Point | undefined,
  onStrokeEnd: (points: Point[]) => void,
): AccessibilityProps {
  const { t } = useTranslation('planner');

  return {
    accessibilityActions: DIRECTIONS.map(({ name }) => ({
      name,
      label: t(`draw.directions.${name}`),
    })),
    onAccessibilityAction({ nativeEvent }) {
      const direction = DIRECTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (!direction) return;
      const stepLength = canvasSize / STEPS_PER_CANVAS;
      const from: Point = lineEnd ?? [canvasSize / 2, canvasSize / 2];
      const to: Point = [from[0] + direction.x * stepLength, from[1] + direction.y * stepLength];
      if (to.every((value) => value > 0 && value < canvasSize)) {
        onStrokeEnd(lineEnd ? [to] : [from, to]);
      } else {
        AccessibilityInfo.announceForAccessibility(t('draw.edgeReached'));
      }
    },
  };
}
