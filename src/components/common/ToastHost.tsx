import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { TOAST_TYPE, type ToastContent } from '../../services/toast';
import {
  createThemedStyles,
  durationsMs,
  floatingShadow,
  fontFamilies,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clears the tab bar, or a footer with one button. */
const DEFAULT_CONTROLS_HEIGHT = sizes.control + 2 * spacing.md;

const useControlsStore = create<{ coveredHeight: number | null }>()(() => ({
  coveredHeight: null,
}));

/** Keeps toasts above the lowest `coveredHeight` points of the window while the screen is focused. */
export function useToastOffset(coveredHeight: number): void {
  useFocusEffect(
    useCallback(() => {
      useControlsStore.setState({ coveredHeight });
      return () => useControlsStore.setState({ coveredHeight: null });
    }, [coveredHeight]),
  );
}

function ToastView({ text1, props, isVisible }: ToastConfigParams<ToastContent>) {
  const styles = useStyles();
  return (
    <View style={styles.toast} aria-hidden={!isVisible}>
      <Icon name={props.icon} color="toastText" />
      <AppText color="toastText" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  // The library renders its `success` type until the first toast is shown.
  success: () => null,
  [TOAST_TYPE]: (params: ToastConfigParams<ToastContent>) => <ToastView {...params} />,
};

/** Draws the toasts of `showToast`. Render it once, above the navigator. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coveredHeight = useControlsStore((state) => state.coveredHeight);
  return (
    <View
      style={[styles.host, { bottom: coveredHeight ?? insets.bottom + DEFAULT_CONTROLS_HEIGHT }]}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={spacing.md}
        visibilityTime={durationsMs.toast}
        swipeable={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  toast: {
    pointerEvents: 'none',
    maxWidth: '90%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.toastFill,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1, fontFamily: fontFamilies.semiBold },
}));
