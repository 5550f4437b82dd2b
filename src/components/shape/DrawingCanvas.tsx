import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';

import { CLOSING_RADIUS_PT } from '../../geometry/stroke/closure';
import type { Point } from '../../geometry/stroke/polyline';
import type { Drawing } from '../../hooks/useDrawing';
import { useStepDrawing } from '../../hooks/useStepDrawing';
import { useStrokeGesture } from '../../hooks/useStrokeGesture';
import { useTheme } from '../../theme';
import { AppText, MotifDrawing } from '../common';
import { getMotifPoints } from '../../geometry/motifs';
import { DrawingSurface } from './DrawingSurface';

const STROKE_WIDTH = 5;
const START_DOT_RADIUS = 7;
const PLACEHOLDER_SCALE = 0.62;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DrawingCanvasProps {
  size: number;
  drawing: Drawing;
  onTouchingChange: (isTouching: boolean) => void;
}

/** Shows the raw touch while a finger is down, and then the outline that the search will get. */
export function DrawingCanvas({ size, drawing, onTouchingChange }: DrawingCanvasProps) {
  const { t } = useTranslation('planner');
  const { colors } = useTheme();
  const { touchPoints, outline, status, addStroke } = drawing;
  const [touchStart, setTouchStart] = useState<Point | null>(null);

  const stepProps = useStepDrawing(size, touchPoints.at(-1), addStroke);
  const { gesture, livePath } = useStrokeGesture({
    canvasSize: size,
    touchPoints,
    onStrokeStart(point) {
      setTouchStart(point);
      onTouchingChange(true);
    },
    onStrokeEnd(points) {
      addStroke(points);
      setTouchStart(null);
      onTouchingChange(false);
    },
  });
  const livePathProps = useAnimatedProps(() => ({ d: livePath.get() }));
  const linePoints = outline ?? touchPoints;
  const start = linePoints[0] ?? touchStart;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={t('draw.canvas')}
        accessibilityHint={t('draw.canvasHint')}
        {...stepProps}
        style={styles.canvas}
      >
        <DrawingSurface size={size}>
          {start === null && (
            <View style={styles.placeholder}>
              <MotifDrawing
                points={getMotifPoints('heart')}
                size={size * PLACEHOLDER_SCALE}
                isDashed
              />
            </View>
          )}
          {start === null && (
            <AppText variant="headline" color="secondaryText" align="center">
              {t('draw.placeholder')}
            </AppText>
          )}
          <Svg width={size} height={size}>
            {start && status !== 'closed' && (
              <Circle
                cx={start[0]}
                cy={start[1]}
                r={CLOSING_RADIUS_PT}
                fill={colors.accentFill}
                stroke={colors.accentColor}
                strokeDasharray={[3, 4]}
              />
            )}
            <G
              fill="none"
              stroke={colors.routeStroke}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {linePoints.length > 1 && <Polyline points={linePoints.join(' ')} />}
              <AnimatedPath testID="live-stroke" animatedProps={livePathProps} />
            </G>
            {start && (
              <Circle
                cx={start[0]}
                cy={start[1]}
                r={START_DOT_RADIUS}
                fill={colors.accentColor}
                stroke={colors.cardFill}
                strokeWidth={2}
              />
            )}
          </Svg>
        </DrawingSurface>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center' },
  placeholder: { opacity: 0.35 },
});
