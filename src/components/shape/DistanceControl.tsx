import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useHaptics } from '../../hooks/useHaptics';
import {
  MAX_TARGET_KM,
  MIN_TARGET_KM,
  TARGET_STEP_KM,
  useSearchDraftStore,
} from '../../stores/searchDraftStore';
import { sizes, spacing, useTheme } from '../../theme';
import { AppText, IconButton } from '../common';

/** The only subscriber to `targetKm`, so moving the slider renders nothing else. */
export function DistanceControl() {
  const { t } = useTranslation('planner');
  const { colors } = useTheme();
  const { formatKm, formatSpokenKm } = useFormatters();
  const playHaptic = useHaptics();
  const targetKm = useSearchDraftStore((state) => state.targetKm);
  const setTargetKm = useSearchDraftStore((state) => state.setTargetKm);
  // The `value` prop moves the native thumb, so it must not trail the finger during a drag.
  const [dragStartKm, setDragStartKm] = useState<number | null>(null);

  function changeDistance(nextKm: number) {
    if (nextKm !== targetKm && Number.isInteger(nextKm)) playHaptic('selection');
    setTargetKm(nextKm);
  }

  function stepDistance(stepKm: number) {
    changeDistance(targetKm + stepKm);
    AccessibilityInfo.announceForAccessibility(formatSpokenKm(targetKm + stepKm));
  }

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <View style={styles.labels}>
          <AppText variant="headline" isHeading>
            {t('picker.distance')}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {t('picker.distanceNote')}
          </AppText>
        </View>
        <AppText variant="display" aria-label={formatSpokenKm(targetKm)} testID="target-distance">
          {formatKm(targetKm)}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          variant="filled"
          icon="remove"
          label={t('picker.shorter')}
          disabled={targetKm <= MIN_TARGET_KM}
          onPress={() => stepDistance(-TARGET_STEP_KM)}
        />
        <Slider
          testID="distance-slider"
          accessibilityLabel={t('picker.distance')}
          accessibilityValue={{ text: formatSpokenKm(targetKm) }}
          style={styles.slider}
          minimumValue={MIN_TARGET_KM}
          maximumValue={MAX_TARGET_KM}
          step={TARGET_STEP_KM}
          value={dragStartKm ?? targetKm}
          tapToSeek
          minimumTrackTintColor={colors.accentColor}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.accentColor}
          onSlidingStart={() => setDragStartKm(targetKm)}
          onValueChange={changeDistance}
          onSlidingComplete={() => setDragStartKm(null)}
        />
        <IconButton
          variant="filled"
          icon="add"
          label={t('picker.longer')}
          disabled={targetKm >= MAX_TARGET_KM}
          onPress={() => stepDistance(TARGET_STEP_KM)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
});
