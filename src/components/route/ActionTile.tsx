import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { radii, spacing, useTheme } from '../../theme';
import { AppText, Icon, PressableScale, Spinner, type IconName } from '../common';

const VARIANT_COLORS = {
  primary: { fill: 'accentColor', text: 'onAccentText' },
  secondary: { fill: 'accentFill', text: 'accentColor' },
  done: { fill: 'inputFill', text: 'accentColor' },
  disabled: { fill: 'inputFill', text: 'secondaryText' },
} as const;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `done` is for an action that has been completed, and ignores presses. */
  variant?: 'primary' | 'secondary' | 'done';
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** One of Route detail's actions: an icon over a label, or beside it at the largest text sizes. */
export function ActionTile({
  icon,
  label,
  variant = 'secondary',
  isBusy = false,
  disabled = false,
  ...pressableProps
}: ActionTileProps) {
  const { colors } = useTheme();
  const { isHugeText } = useLayout();
  const { fill, text } = VARIANT_COLORS[disabled ? 'disabled' : variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy || variant === 'done'}
      style={[
        styles.tile,
        isHugeText ? styles.stackedTile : styles.rowTile,
        { backgroundColor: colors[fill] },
      ]}
      {...pressableProps}
    >
      {isBusy ? <Spinner color={text} /> : <Icon name={icon} color={text} />}
      <AppText variant="caption" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  rowTile: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  // Tiles are equally wide, unless a long label needs more room to stay on one line.
  label: { flexShrink: 1, minWidth: 76 },
  stackedTile: { flexDirection: 'row', gap: spacing.sm },
});
