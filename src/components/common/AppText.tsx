import { Text, type TextProps, type TextStyle } from 'react-native';

import { textStyles, useTheme, type ColorToken, type TextVariant } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  isHeading?: boolean;
}

/** Display text is already large; at 200% a long German word would not fit a phone's width. */
const DISPLAY_MAX_FONT_SCALE = 1.5;

export function AppText({
  variant = 'body',
  color = 'primaryText',
  align,
  isHeading = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'display' ? DISPLAY_MAX_FONT_SCALE : undefined}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
