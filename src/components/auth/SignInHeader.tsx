import { StyleSheet, View } from 'react-native';

import { getMotifPoints } from '../../geometry/motifs';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { MotifDrawing, ScreenHeader } from '../common';

export const FORM_MAX_WIDTH = 480;
/** In a lower window, the large heart would push the form's button under the keyboard. */
const MIN_HEIGHT_WITH_LARGE_HEART = 740;
const HEART_POINTS = getMotifPoints('heart');

/** The close button, with a heart below it or, where height is scarce, a small one opposite. */
export function SignInHeader({ onClose }: { onClose: () => void }) {
  const { height, isLargeText } = useLayout();
  const isCompact = height < MIN_HEIGHT_WITH_LARGE_HEART || isLargeText;

  return (
    <View style={styles.header}>
      <ScreenHeader
        onClose={onClose}
        trailing={isCompact && <MotifDrawing points={HEART_POINTS} size={36} />}
      />
      {!isCompact && (
        <View style={styles.largeHeart}>
          <MotifDrawing points={HEART_POINTS} size={64} strokeWidth={4} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
  largeHeart: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
