import { Pressable } from 'react-native';

import { createThemedStyles, sizes, spacing, type ColorToken } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  default: 'primaryText',
  destructive: 'destructiveColor',
} satisfies Record<string, ColorToken>;

interface RowProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
  accessory?: 'chevron';
  /** Makes the row a radio button, with a checkmark while it is true. */
  isChecked?: boolean;
  tone?: keyof typeof TONE_COLORS;
  disabled?: boolean;
}

/** One row of a `RowGroup`. */
export function Row({
  label,
  icon,
  onPress,
  accessory,
  isChecked,
  tone = 'default',
  disabled = false,
}: RowProps) {
  const styles = useStyles();
  const color = disabled ? 'secondaryText' : TONE_COLORS[tone];

  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      {icon && <Icon name={icon} color={tone === 'default' ? 'secondaryText' : color} />}
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
      {isChecked && <Icon name="checkmark" color="accentColor" />}
      {accessory === 'chevron' && (
        <Icon name="chevron-forward" color="inputBorder" size={sizes.smallIcon} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressedRow: { backgroundColor: colors.inputFill },
  label: { flex: 1 },
}));
