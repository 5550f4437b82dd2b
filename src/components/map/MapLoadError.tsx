import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../../theme';
import { AppText, GlassPanel, Icon } from '../common';

/** Says that the tiles failed. It needs no button, since the map reloads when they return. */
export function MapLoadError() {
  const { t } = useTranslation('map');
  const message = t('map.loadFailed');
  useAnnouncement(message);
  return (
    <GlassPanel radius={radii.card} style={styles.pill}>
      <Icon name="cloud-offline-outline" color="cautionText" size={sizes.smallIcon} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
