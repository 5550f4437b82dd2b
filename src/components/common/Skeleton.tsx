import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii } from '../../theme';

/** A placeholder block. It appears after a delay, so that a quick response shows no flash. */
export function Skeleton({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: durationsMs.fade });
    opacity.set(withDelay(durationsMs.skeletonDelay, fadeIn, ReduceMotion.Never));
  }, [opacity]);

  return <Animated.View style={[styles.block, style, animatedStyle]} />;
}

/** Presents its skeletons to screen readers as one "Loading" element. */
export function SkeletonGroup(props: ViewProps) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('loading')} aria-busy {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.inputFill, borderRadius: radii.card, borderCurve: 'continuous' },
}));
