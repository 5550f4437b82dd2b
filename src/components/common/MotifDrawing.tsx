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

/** A decorative outline of points in the unit box. */
export function MotifDrawing({
  points,
  size,
  strokeWidth = 3,
  color = 'routeStroke',
  isDashed = false,
}: MotifDrawingProps) {
  const { colors } = useTheme();
  const toPoints = (unit: number) => strokeWidth / 2 + unit * (size - strokeWidth);
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Polyline
          points={points.map(([x, y]) => `${toPoints(x)},${toPoints(y)}`).join(' ')}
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
