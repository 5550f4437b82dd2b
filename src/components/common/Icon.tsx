import Ionicons from '@expo/vector-icons/Ionicons';

import { sizes, useTheme, type ColorToken } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, color = 'primaryText', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
