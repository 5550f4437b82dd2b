import { StyleSheet } from 'react-native';

import { createThemedStyles, sizes, type ColorToken } from '../../theme';
import { GlassPanel } from './GlassPanel';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `glass` is for buttons over a map. */
  variant?: 'plain' | 'filled' | 'glass';
  color?: ColorToken;
}

const RADIUS = sizes.touchTarget / 2;

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'primaryText',
  disabled,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();
  const iconElement = <Icon name={icon} color={disabled ? 'inputBorder' : color} />;

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      style={[styles.button, variant === 'filled' && styles.filled, style]}
      {...pressableProps}
    >
      {variant === 'glass' ? (
        <GlassPanel radius={RADIUS} style={styles.button}>
          {iconElement}
        </GlassPanel>
      ) : (
        iconElement
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    backgroundColor: colors.cardFill,
    borderColor: colors.separatorStroke,
    borderWidth: StyleSheet.hairlineWidth,
  },
}));
