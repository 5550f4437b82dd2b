import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { BACK_ICON, IconButton, SegmentedControl } from '../common';

export type MapOrientation = 'north' | 'upright';

interface RouteTopBarProps {
  orientation: MapOrientation;
  onOrientationChange: (orientation: MapOrientation) => void;
  onBack: () => void;
}

export function RouteTopBar({ orientation, onOrientationChange, onBack }: RouteTopBarProps) {
  const { t } = useTranslation(['map', 'common']);
  return (
    <View style={styles.bar}>
      <IconButton
        variant="glass"
        icon={BACK_ICON}
        label={t('common:actions.back')}
        onPress={onBack}
      />
      <SegmentedControl
        variant="glass"
        label={t('route.orientation.label')}
        options={[
          { value: 'north', label: t('route.orientation.north') },
          { value: 'upright', label: t('route.orientation.upright') },
        ]}
        value={orientation}
        onChange={onOrientationChange}
        style={styles.segments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  segments: { flexShrink: 1 },
});
