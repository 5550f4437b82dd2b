import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';

/** The padded content of a map panel. It scrolls when the panel reaches its maximum height. */
export function PanelContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      persistentScrollbar
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { borderRadius: radii.panel },
  content: { padding: spacing.lg, gap: spacing.md },
});
