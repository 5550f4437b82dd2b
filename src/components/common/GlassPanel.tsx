import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useReduceTransparency } from '../../hooks/useReduceTransparency';
import { createThemedStyles, floatingShadow, radii, useTheme } from '../../theme';

interface GlassPanelProps extends ViewProps {
  radius?: number;
}

const BLUR_INTENSITY = 60;

/** A surface that floats over a map: translucent on iOS, opaque elsewhere. */
export function GlassPanel({ radius = radii.panel, style, children, ...props }: GlassPanelProps) {
  const styles = useStyles();
  const hasGlass = Platform.OS === 'ios';
  return (
    <View
      style={[styles.panel, !hasGlass && styles.opaque, { borderRadius: radius }, style]}
      {...props}
    >
      {hasGlass && <GlassBackdrop radius={radius} />}
      {children}
    </View>
  );
}

function GlassBackdrop({ radius }: { radius: number }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const isOpaque = useReduceTransparency();
  const layerStyle = [StyleSheet.absoluteFill, styles.layer, { borderRadius: radius }];

  if (isOpaque) return <View style={[layerStyle, styles.opaque]} />;
  return (
    <>
      {isLiquidGlassAvailable() && isGlassEffectAPIAvailable() ? (
        <GlassView style={layerStyle} />
      ) : (
        <BlurView intensity={BLUR_INTENSITY} tint={scheme} style={layerStyle} />
      )}
      <View style={[layerStyle, styles.tint]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderCurve: 'continuous',
    borderColor: colors.glassStroke,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: floatingShadow,
  },
  layer: { borderCurve: 'continuous', overflow: 'hidden', pointerEvents: 'none' },
  opaque: { backgroundColor: colors.cardFill },
  tint: { backgroundColor: colors.glassFill },
}));
