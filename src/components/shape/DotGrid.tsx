import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const DOT_SPACING = 24;
const DOT_SIZE = 2.5;

/** Each dot is the round cap of a very short line. */
function createPathData(size: number): string {
  const dotCount = Math.floor(size / DOT_SPACING);
  const margin = (size - (dotCount - 1) * DOT_SPACING) / 2;
  const offsets = Array.from({ length: dotCount }, (_, index) => margin + index * DOT_SPACING);
  return offsets.flatMap((y) => offsets.map((x) => `M${x} ${y}h0.1`)).join('');
}

/** The ground of a drawing. As a view of its own, it is not repainted with a moving line. */
export const DotGrid = memo(function DotGrid({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size}>
      <Path
        d={createPathData(size)}
        stroke={colors.separatorStroke}
        strokeWidth={DOT_SIZE}
        strokeLinecap="round"
      />
    </Svg>
  );
});
