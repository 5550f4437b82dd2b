import { createThemedStyles, radii } from '../../theme';
import { PressableScale } from '../common';
import type { PressableScaleProps } from '../common/PressableScale';

/** The frame of a found route, which rounds the corners of its mini map. */
export function ResultCard({ style, ...pressableProps }: PressableScaleProps) {
  const styles = useStyles();
  return <PressableScale {...pressableProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.separatorStroke,
    backgroundColor: colors.cardFill,
  },
}));
