import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMotifPoints } from '../../geometry/motifs';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { AppText, MotifDrawing } from '../common';

const HEART_SIZE = 64;
/** Below this window height, the heart would push the form's button under the keyboard. */
const MIN_HEIGHT_WITH_HEART = 740;

interface SignInHeadingProps {
  title: string;
  children: ReactNode;
}

export function SignInHeading({ title, children }: SignInHeadingProps) {
  const { height, isLargeText } = useLayout();
  const hasHeart = height >= MIN_HEIGHT_WITH_HEART && !isLargeText;

  return (
    <View style={styles.heading}>
      {hasHeart && (
        <MotifDrawing points={getMotifPoints('heart')} size={HEART_SIZE} strokeWidth={4} />
      )}
      <AppText variant="display" isHeading>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
