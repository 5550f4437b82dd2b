import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface GridProps extends ViewProps {
  columnCount: number;
  gap: number;
  children: ReactNode;
}

/** Lays out its children in equal columns. A child with `flexGrow` is as high as its row. */
export function Grid({ columnCount, gap, children, style, ...viewProps }: GridProps) {
  return (
    <View {...viewProps} style={[styles.grid, { margin: -gap / 2 }, style]}>
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
