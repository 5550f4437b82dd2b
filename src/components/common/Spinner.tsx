import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorToken } from '../../theme';

/** A decorative spinner. The control that holds it sets `aria-busy`. */
export function Spinner({ color = 'accentColor' }: { color?: ColorToken }) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-hidden />;
}
