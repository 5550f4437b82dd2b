import { StyleSheet, View } from 'react-native';

import { radii, spacing, textStyles, useTheme, type ColorToken } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  accent: { fill: 'accentFill', text: 'accentColor' },
  caution: { fill: 'cautionFill', text: 'cautionText' },
  neutral: { fill: 'inputFill', text: 'secondaryText' },
} satisfies Record<string, { fill: ColorToken; text: ColorToken }>;

interface ChipProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
}

/** A short, non-interactive label. */
export function Chip({ label, tone = 'accent', icon }: ChipProps) {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} color={text} size={textStyles.caption.fontSize} />}
      <AppText variant="caption" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
