import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapCameraController } from '../../hooks/useMapCamera';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { GlassPanel, IconButton } from '../common';

interface MapControlsProps {
  camera: MapCameraController;
  canRecenter: boolean;
}

/** The zoom buttons, which stand in for pinching, and the recentre button. */
export function MapControls({ camera, canRecenter }: MapControlsProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <GlassPanel radius={sizes.touchTarget / 2}>
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => camera.zoomBy(1)} />
        <View style={styles.separator} />
        <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => camera.zoomBy(-1)} />
      </GlassPanel>
      {canRecenter && camera.isAdjusted && (
        <IconButton
          variant="glass"
          icon="locate-outline"
          color="accentColor"
          label={t('map.recenter')}
          onPress={camera.recenter}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.sm,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.md,
    backgroundColor: colors.separatorStroke,
  },
}));
