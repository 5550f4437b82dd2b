import { StyleSheet, View } from 'react-native';

import { getMotifPoints } from '../../geometry/motifs';
import { useLayout } from '../../hooks/useLayout';
import { breakpoints, spacing } from '../../theme';
import { MotifDrawing, ScreenHeader } from '../common';

export const FORM_MAX_WIDTH = 480;
const HEART_POINTS = getMotifPoints('heart');

/** The close button, above a heart unless that would push the form's button under the keyboard. */
export function SignInHeader({ onClose }: { onClose: () => void }) {
  const { height, isLargeText } = useLayout();
  const isCompact = height < breakpoints.compactHeight || isLargeText;

  return (
    <View style={styles.header}>
      <ScreenHeader onClose={onClose} />
      {!isCompact && (
        <View style={styles.heart}>
          <MotifDrawing points={HEART_POINTS} size={64} strokeWidth={4} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
  heart: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
