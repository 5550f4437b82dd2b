import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme, type ColorToken } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Spinner } from './Spinner';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorToken; text: ColorToken }> = {
  primary: { fill: 'accentColor', text: 'onAccentText' },
  secondary: { fill: 'accentFill', text: 'accentColor' },
  destructive: { fill: 'destructiveColor', text: 'onDestructiveText' },
  plain: { text: 'accentColor' },
};

export interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Keeps the label and colours, adds a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, text } = VARIANT_COLORS[variant];
  const textColor = disabled ? 'secondaryText' : text;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        fill ? { backgroundColor: colors[disabled ? 'inputFill' : fill] } : styles.plain,
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <Spinner color={textColor} />}
      {!isBusy && icon && <Icon name={icon} color={textColor} />}
      <AppText variant="headline" color={textColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
  },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
