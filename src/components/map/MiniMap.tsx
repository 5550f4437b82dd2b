import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createViewport, fitCamera, type ViewSize } from '../../geometry/camera';
import type { Coordinate } from '../../geometry/coordinates';
import { useMapSnapshot } from '../../hooks/useMapSnapshot';
import { createThemedStyles, durationsMs, spacing } from '../../theme';
import { RouteDrawing } from '../route/RouteDrawing';
import { NorthNeedle } from './NorthNeedle';

const ROUTE_PADDING = spacing.lg;
const WIDE_STROKE_MIN_WIDTH = 240;

interface FramedRoute {
  coordinates: readonly Coordinate[];
  /** The route's `uprightBearing` draws it upright, and 0 north-up. */
  bearing: number;
}

function SnapshotTiles({ coordinates, bearing, width, height }: FramedRoute & ViewSize) {
  const camera = useMemo(
    () => fitCamera(coordinates, bearing, createViewport({ width, height }, ROUTE_PADDING)),
    [coordinates, bearing, width, height],
  );
  const imageUri = useMapSnapshot(camera, { width, height });
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  if (imageUri === undefined) return null;
  return (
    <Animated.Image
      testID="mini-map-tiles"
      source={{ uri: imageUri }}
      // Android's own fade would run on top of this one.
      fadeDuration={0}
      onLoad={() => opacity.set(withTiming(1, { duration: durationsMs.fade }))}
      style={[{ position: 'absolute', width, height }, fadeStyle]}
    />
  );
}

interface MiniMapProps extends FramedRoute {
  aspectRatio?: number;
  traceDelayMs?: number;
  hasNeedle?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A still map of a route, as wide as its parent. The line appears at once and the tiles later. */
export function MiniMap({
  coordinates,
  bearing,
  aspectRatio = 1,
  traceDelayMs,
  hasNeedle = true,
  style,
}: MiniMapProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const frame = { coordinates, bearing, width, height: Math.ceil(width / aspectRatio) };

  return (
    <View
      aria-hidden
      testID="mini-map"
      style={[styles.container, { aspectRatio }, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // The snapshotters take whole numbers. A hidden screen reports a width of zero.
        if (layout.width > 0) setWidth(Math.ceil(layout.width));
      }}
    >
      {width > 0 && (
        <>
          <SnapshotTiles {...frame} />
          <View style={StyleSheet.absoluteFill}>
            <RouteDrawing
              {...frame}
              padding={ROUTE_PADDING}
              strokeWidth={width >= WIDE_STROKE_MIN_WIDTH ? 4 : 3}
              traceDelayMs={traceDelayMs}
              hasCasing
            />
          </View>
        </>
      )}
      {hasNeedle && (
        <View style={styles.needle}>
          <NorthNeedle bearing={bearing} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    width: '100%',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.landFill,
  },
  needle: { position: 'absolute', right: spacing.xs + 2, bottom: spacing.xs + 2 },
}));
