import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getMotifPoints } from '../../geometry/motifs';
import { useTheme } from '../../theme';
import { AppText, MotifDrawing } from '../common';

const DOT_SPACING = 24;
const DOT_SIZE = 2.5;
const PLACEHOLDER_SCALE = 0.62;

/** Each dot is the round cap of a very short line. */
function createDotGridPath(size: number): string {
  const dotCount = Math.floor(size / DOT_SPACING);
  const margin = (size - (dotCount - 1) * DOT_SPACING) / 2;
  const offsets = Array.from({ length: dotCount }, (_, index) => margin + index * DOT_SPACING);
  return offsets.flatMap((y) => offsets.map((x) => `M${x} ${y}h0.1`)).join('');
}

interface CanvasBackdropProps {
  size: number;
  hasPlaceholder: boolean;
}

/** The still part of the canvas, apart from the line so that a move does not repaint it. */
export const CanvasBackdrop = memo(function CanvasBackdrop({
  size,
  hasPlaceholder,
}: CanvasBackdropProps) {
  const { t } = useTranslation('planner');
  const { colors } = useTheme();

  return (
    <>
      <Svg width={size} height={size}>
        <Path
          d={createDotGridPath(size)}
          stroke={colors.separatorStroke}
          strokeWidth={DOT_SIZE}
          strokeLinecap="round"
        />
      </Svg>
      {hasPlaceholder && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.centred, styles.faint]}>
            <MotifDrawing
              points={getMotifPoints('heart')}
              size={size * PLACEHOLDER_SCALE}
              isDashed
            />
          </View>
          <View style={[StyleSheet.absoluteFill, styles.centred]}>
            <AppText variant="headline" color="secondaryText" align="center">
              {t('draw.placeholder')}
            </AppText>
          </View>
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  faint: { opacity: 0.35 },
});
