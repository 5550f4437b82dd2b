import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { KeyboardAvoider } from './KeyboardAvoider';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, except at the largest font sizes, where it scrolls with the content. */
  footer?: ReactNode;
  /** False gives a body without margins, for a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollEnabled?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The layout of every screen without a full-bleed map: safe areas, margins and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollEnabled = true,
  isTab = false,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isHugeText } = useLayout();
  const isFooterPinned = !!footer && !(isScrollable && isHugeText);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The content's bottom margin may slide under the footer unnoticed.
  const isContentUnderFooter = contentHeight - spacing.lg > viewportHeight;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardAvoider>
        <View style={styles.column}>{header}</View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            scrollEnabled={scrollEnabled}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[
              styles.column,
              styles.content,
              { paddingBottom: spacing.lg + (isFooterPinned ? 0 : bottomInset) },
              contentStyle,
            ]}
          >
            {children}
            {!isFooterPinned && footer}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.body, contentStyle]}>{children}</View>
        )}
        {isFooterPinned && (
          <View
            style={[
              styles.column,
              styles.footer,
              isContentUnderFooter && styles.separatedFooter,
              { paddingBottom: spacing.md + bottomInset },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenFill },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: 'transparent',
  },
  separatedFooter: { borderTopColor: colors.separatorStroke },
}));
