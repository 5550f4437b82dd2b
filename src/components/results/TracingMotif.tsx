import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { UnitPoint } from '../../geometry/motifs';
import { measureLength } from '../../geometry/stroke/polyline';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useTheme } from '../../theme';
import { MotifDrawing, scaleMotifPoints } from '../common';
import { DrawingSurface } from '../shape/DrawingSurface';

const STROKE_WIDTH = 6;
const MOTIF_SCALE = 0.65;
const CYCLE_DURATION_MS = 2400;
/** The line is complete at this point of a cycle, and then fades. */
const TRACE_END = 0.8;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TracingMotifProps {
  points: readonly UnitPoint[];
  size: number;
  /** Shows only the grey outline. */
  isPaused: boolean;
}

function RepeatingTrace({ points, size }: Omit<TracingMotifProps, 'isPaused'>) {
  const { colors } = useTheme();
  const cycle = useSharedValue(0);
  const linePoints = scaleMotifPoints(points, size, STROKE_WIDTH);
  const length = measureLength(linePoints);

  useEffect(() => {
    const timing = { duration: CYCLE_DURATION_MS, easing: Easing.inOut(Easing.sin) };
    cycle.set(withRepeat(withTiming(1, timing), -1));
    return () => cancelAnimation(cycle);
  }, [cycle]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: interpolate(cycle.get(), [0, TRACE_END, 1], [length, 0, 0]),
    strokeOpacity: interpolate(cycle.get(), [0, TRACE_END, 1], [1, 1, 0]),
  }));

  return (
    <Svg width={size} height={size} testID="repeating-trace">
      <AnimatedPath
        d={`M${linePoints.join('L')}`}
        fill="none"
        stroke={colors.routeStroke}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[length, length]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

/** The shape being searched for, traced again and again. Reduce Motion shows it finished. */
export function TracingMotif({ points, size, isPaused }: TracingMotifProps) {
  const isMotionReduced = useReduceMotion();
  const motifSize = size * MOTIF_SCALE;
  return (
    <DrawingSurface aria-hidden size={size}>
      <MotifDrawing
        points={points}
        size={motifSize}
        strokeWidth={STROKE_WIDTH}
        color={isMotionReduced && !isPaused ? 'routeStroke' : 'separatorStroke'}
      />
      {!isMotionReduced && !isPaused && <RepeatingTrace points={points} size={motifSize} />}
    </DrawingSurface>
  );
}
