import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from '../theme';

export function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentColor,
      background: colors.screenFill,
      card: colors.cardFill,
      text: colors.primaryText,
      border: colors.separatorStroke,
      notification: colors.destructiveColor,
    },
  };
}
