import { memo, useEffect, useMemo } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path, type PathProps } from 'react-native-svg';

import { createViewport, fitCamera } from '../../geometry/camera';
import type { Coordinate } from '../../geometry/coordinates';
import { createRoutePath } from '../../geometry/routePath';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { durationsMs, useTheme } from '../../theme';
import { mapColors } from '../../theme/mapColors';

const CASING_WIDTH = 3;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function TracedPath({
  length,
  delayMs,
  ...props
}: PathProps & { length: number; delayMs: number }) {
  const progress = useSharedValue(0);
  // The margin covers the rounding of the path data, so that a loop closes.
  const dashLength = length * 1.02;

  useEffect(() => {
    const timing = { duration: durationsMs.trace, easing: Easing.inOut(Easing.quad) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [progress, delayMs]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashLength * (1 - progress.get()),
  }));
  return (
    <AnimatedPath
      {...props}
      strokeDasharray={[dashLength, dashLength]}
      animatedProps={animatedProps}
    />
  );
}

interface RouteDrawingProps {
  coordinates: readonly Coordinate[];
  /** The route's `uprightBearing` draws it upright, and 0 north-up. */
  bearing: number;
  width: number;
  height: number;
  padding: number;
  strokeWidth: number;
  /** If set, the line traces itself once after this delay. */
  traceDelayMs?: number;
  /** Adds the casing and the start dot, for a drawing above map tiles. */
  hasCasing?: boolean;
}

/** A route as a line on a transparent ground, placed exactly as `fitCamera` places it on a map. */
export const RouteDrawing = memo(function RouteDrawing({
  coordinates,
  bearing,
  width,
  height,
  padding,
  strokeWidth,
  traceDelayMs,
  hasCasing = false,
}: RouteDrawingProps) {
  const colors = mapColors[useTheme().scheme];
  const isMotionReduced = useReduceMotion();
  const { pathData, length, start } = useMemo(() => {
    const viewport = createViewport({ width, height }, padding);
    return createRoutePath(coordinates, fitCamera(coordinates, bearing, viewport), viewport);
  }, [coordinates, bearing, width, height, padding]);

  function renderLine(stroke: string, lineWidth: number) {
    const props = { d: pathData, stroke, strokeWidth: lineWidth };
    if (traceDelayMs === undefined || isMotionReduced) return <Path {...props} />;
    return <TracedPath {...props} length={length} delayMs={traceDelayMs} />;
  }

  return (
    <Svg width={width} height={height} aria-hidden testID="route-drawing">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {hasCasing && renderLine(colors.casing, strokeWidth + CASING_WIDTH)}
        {renderLine(colors.route, strokeWidth)}
      </G>
      {hasCasing && start && (
        <Circle
          cx={start.x}
          cy={start.y}
          r={strokeWidth + 2}
          fill={colors.marker}
          stroke={colors.casing}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
});
