import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  fontFamilies,
  radii,
  sizes,
  spacing,
  textStyles,
  useTheme,
  type ColorToken,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const TONE_COLORS = {
  neutral: { fill: 'inputFill', text: 'secondaryText', icon: 'cautionText' },
  caution: { fill: 'cautionFill', text: 'cautionText', icon: 'cautionText' },
  error: { fill: 'inputFill', text: 'primaryText', icon: 'destructiveColor' },
} satisfies Record<string, Record<'fill' | 'text' | 'icon', ColorToken>>;

interface NoticeProps {
  message: string;
  /** `neutral` is standing advice. The other tones report a change, so they are announced. */
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
}

/** An inline message with an optional action. */
export function Notice({ message, tone = 'neutral', icon, actionLabel, onAction }: NoticeProps) {
  const { colors } = useTheme();
  const toneColors = TONE_COLORS[tone];
  const defaultIcon = tone === 'error' ? 'alert-circle-outline' : 'warning-outline';
  useAnnouncement(tone === 'neutral' ? null : message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[toneColors.fill] }]}>
      <Icon
        name={icon ?? defaultIcon}
        color={toneColors.icon}
        size={textStyles.detail.lineHeight}
      />
      <View style={styles.content}>
        <AppText variant="detail" color={toneColors.text}>
          {message}
        </AppText>
        {actionLabel && (
          <PressableScale onPress={onAction} style={styles.action}>
            <AppText variant="detail" color="accentColor" style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  content: { flex: 1 },
  // The negative margins keep the full touch target without adding visible space.
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { fontFamily: fontFamilies.bold },
});
