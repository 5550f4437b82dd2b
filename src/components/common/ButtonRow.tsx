import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

/** Gives its children equal widths side by side, or stacks them at the largest font sizes. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { isHugeText } = useLayout();
  return (
    <View style={isHugeText ? styles.column : styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={!isHugeText && styles.cell}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
});
