import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { CODE_LENGTH, extractCodeDigits } from '../../services/auth/signInRules';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { AppText, InlineError, TextField } from '../common';

const CELL_HEIGHT = 56;
const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  hint: string;
  error: string | null;
  disabled: boolean;
  onChange: (code: string) => void;
}

/** Six cells under one invisible input, which receives typing, pasting and autofill. */
export function CodeField({ code, hint, error, disabled, onChange }: CodeFieldProps) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const { scheme } = useTheme();
  const { isLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);

  // No `maxLength`: it would cut a pasted "123 456" before the space is removed.
  const inputProps = {
    autoFocus: true,
    value: code,
    editable: !disabled,
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    onChangeText: (text: string) => onChange(extractCodeDigits(text)),
  } as const;

  if (isLargeText) {
    return <TextField {...inputProps} label={t('signIn.codeLabel')} hint={hint} error={error} />;
  }

  const activeIndex = isFocused && !disabled ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View style={styles.field}>
      <View>
        <View style={styles.cells} aria-hidden>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== null && styles.invalidCell,
                index === activeIndex && styles.activeCell,
                disabled && styles.disabledCell,
              ]}
            >
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...inputProps}
          aria-label={t('signIn.codeLabel')}
          caretHidden
          keyboardAppearance={scheme}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {error ? (
        <InlineError message={error} />
      ) : (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inputFill,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  activeCell: { borderColor: colors.accentColor, borderWidth: 2, backgroundColor: colors.cardFill },
  invalidCell: { borderColor: colors.destructiveColor },
  disabledCell: { borderColor: colors.separatorStroke },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
