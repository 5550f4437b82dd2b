import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, textStyles, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name without showing it. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** Shown opposite the label, such as "12/60". */
  counter?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  counter,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="detail" color="secondaryText" style={styles.label} aria-hidden>
            {label}
          </AppText>
          {counter && (
            <AppText variant="detail" color={error ? 'destructiveColor' : 'secondaryText'}>
              {counter}
            </AppText>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          !!trailing && styles.boxWithTrailing,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
          inputProps.editable === false && styles.disabledBox,
        ]}
      >
        {icon && <Icon name={icon} color="secondaryText" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          // iOS makes the highlight translucent by itself, and Android uses the colour as it is.
          selectionColor={Platform.OS === 'android' ? colors.selectionFill : colors.accentColor}
          selectionHandleColor={colors.accentColor}
          cursorColor={colors.accentColor}
          keyboardAppearance={scheme}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && <InlineError message={error} />}
      {!error && hint && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.inputFill,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  boxWithTrailing: { paddingRight: spacing.xs },
  focusedBox: { borderColor: colors.accentColor, boxShadow: `0 0 0 1px ${colors.accentColor}` },
  invalidBox: {
    borderColor: colors.destructiveColor,
    boxShadow: `0 0 0 1px ${colors.destructiveColor}`,
  },
  disabledBox: { borderColor: colors.separatorStroke },
  // No line height: on iOS it pushes the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.primaryText,
  },
}));
