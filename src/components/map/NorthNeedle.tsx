import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const SIZE = 22;

/** A compass needle that points north on a map whose camera has `bearing`. */
export function NorthNeedle({ bearing }: { bearing: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-11 -11 22 22" aria-hidden>
      <Circle r={10.5} fill={colors.glassFill} stroke={colors.separatorStroke} />
      <G transform={`rotate(${-bearing})`}>
        <Path d="M0 -8L3.2 0H-3.2Z" fill={colors.accentColor} />
        <Path d="M0 8L3.2 0H-3.2Z" fill={colors.inputBorder} opacity={0.45} />
      </G>
    </Svg>
  );
}
