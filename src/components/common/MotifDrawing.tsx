import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { UnitPoint } from '../../geometry/motifs';
import { useTheme, type ColorToken } from '../../theme';

interface MotifDrawingProps {
  points: readonly UnitPoint[];
  /** The side of the square, which includes the stroke. */
  size: number;
  strokeWidth?: number;
  color?: ColorToken;
  isDashed?: boolean;
}

/** Scales `points` from the unit box to a square of side `size`, which includes the stroke. */
export function scaleMotifPoints(
  points: readonly UnitPoint[],
  size: number,
  strokeWidth: number,
): [number, number][] {
  const scaleUnit = (unit: number) => strokeWidth / 2 + unit * (size - strokeWidth);
  return points.map(([x, y]) => [scaleUnit(x), scaleUnit(y)]);
}

/** A decorative outline of points in the unit box. */
export function MotifDrawing({
  points,
  size,
  strokeWidth = 3,
  color = 'routeStroke',
  isDashed = false,
}: MotifDrawingProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Polyline
          points={scaleMotifPoints(points, size, strokeWidth).join(' ')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={isDashed ? [strokeWidth * 2, strokeWidth * 3] : undefined}
        />
      </Svg>
    </View>
  );
}
