import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DrawingStatus } from '../../hooks/useDrawing';
import { sizes, spacing, textStyles, type ColorToken } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

const APPEARANCES: Record<DrawingStatus, { icon: IconName; color: ColorToken }> = {
  empty: { icon: 'hand-left-outline', color: 'secondaryText' },
  tooSmall: { icon: 'expand-outline', color: 'cautionText' },
  open: { icon: 'flag-outline', color: 'secondaryText' },
  closed: { icon: 'checkmark-circle-outline', color: 'accentColor' },
};

/** Says what kind of route the drawing gives, or why it cannot be used yet. */
export function DrawingStatusLine({ status }: { status: DrawingStatus }) {
  const { t } = useTranslation('planner');
  const { icon, color } = APPEARANCES[status];
  const message = t(`draw.status.${status}`);
  useAnnouncement(status === 'empty' ? null : message);

  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={sizes.smallIcon} />
      <AppText variant="detail" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that the buttons stay put when the message changes.
  row: {
    minHeight: 2 * textStyles.detail.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  message: { flexShrink: 1 },
});
