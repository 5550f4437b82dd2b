import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { KeyboardAvoider } from './KeyboardAvoider';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called by the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children?: ReactNode;
}

const MAX_WIDTH = 480;

/** A bottom card over a scrim. It is hidden while another screen covers its own. */
export function Dialog({ isVisible, title, message, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();

  return (
    <Modal
      visible={isVisible && isScreenFocused}
      onRequestClose={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <Pressable onPress={onDismiss} style={styles.scrim} tabIndex={-1} aria-hidden />
      <KeyboardAvoider
        pointerEvents="box-none"
        style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      >
        {/* The card stays on screen while it fades out, but takes no second tap. */}
        <View
          style={[styles.card, !isVisible && styles.closingCard]}
          accessibilityViewIsModal
          onAccessibilityEscape={onDismiss}
        >
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <View style={styles.heading}>
              <AppText variant="title" isHeading>
                {title}
              </AppText>
              {message && <AppText color="secondaryText">{message}</AppText>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoider>
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrimFill },
  container: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingTop: sizes.touchTarget + spacing.lg,
  },
  card: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.cardFill,
    borderColor: colors.separatorStroke,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.panel,
    borderCurve: 'continuous',
  },
  closingCard: { pointerEvents: 'none' },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
}));
