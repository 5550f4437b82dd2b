import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { DotGrid } from './DotGrid';

/** A square card with a dot grid. Each child is a centred layer above it. */
export function DrawingSurface({ size, children, ...viewProps }: ViewProps & { size: number }) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.surface, { width: size, height: size }]}>
      <View style={styles.layer}>
        <DotGrid size={size} />
      </View>
      {Children.map(children, (child) => child && <View style={styles.layer}>{child}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.cardFill,
  },
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
