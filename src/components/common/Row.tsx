import { Pressable, View } from 'react-native';

import { createThemedStyles, sizes, spacing, type ColorToken } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const TONE_COLORS = {
  default: 'primaryText',
  accent: 'accentColor',
  destructive: 'destructiveColor',
} satisfies Record<string, ColorToken>;

interface RowProps {
  label: string;
  icon?: IconName;
  value?: string;
  /** Without it, the row is plain text. */
  onPress?: () => void;
  accessory?: 'chevron' | 'checkmark';
  /** Makes the row a radio button, with a checkmark while it is true. */
  isChecked?: boolean;
  tone?: keyof typeof TONE_COLORS;
  disabled?: boolean;
  isBusy?: boolean;
}

/** One row of a `RowGroup`. */
export function Row({
  label,
  icon,
  value,
  onPress,
  accessory,
  isChecked,
  tone = 'default',
  disabled = false,
  isBusy = false,
}: RowProps) {
  const styles = useStyles();
  const color = disabled ? 'secondaryText' : TONE_COLORS[tone];
  const hasCheckmark = isChecked ?? accessory === 'checkmark';

  const content = (
    <>
      {icon && <Icon name={icon} color={tone === 'default' ? 'secondaryText' : color} />}
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
      {value && <AppText color="secondaryText">{value}</AppText>}
      {isBusy && <Spinner />}
      {hasCheckmark && <Icon name="checkmark" color="accentColor" />}
      {accessory === 'chevron' && (
        <Icon name="chevron-forward" color="inputBorder" size={sizes.smallIcon} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      {content}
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
