import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSearchDraftStore } from '../../stores/searchDraftStore';
import { spacing } from '../../theme';
import { AppText, SegmentedControl } from '../common';

export function ModeControl() {
  const { t } = useTranslation(['planner', 'common']);
  const mode = useSearchDraftStore((state) => state.mode);
  const setMode = useSearchDraftStore((state) => state.setMode);

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('picker.mode')}
        options={[
          { value: 'roads', label: t('common:modes.roads') },
          { value: 'roads_trails', label: t('common:modes.roads_trails') },
        ]}
        value={mode}
        onChange={setMode}
      />
      <AppText variant="detail" color="secondaryText" align="center">
        {t('picker.modeNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
