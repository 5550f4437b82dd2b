import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../common';

/** The title of a sign-in step, above the line that explains it. */
export function StepTitle({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.heading}>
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
