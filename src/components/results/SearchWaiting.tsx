import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UnitPoint } from '../../geometry/motifs';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import type { WaitingPhase } from '../../services/search/searchState';
import { sizes, spacing, textStyles } from '../../theme';
import { AppText, Button } from '../common';
import { TracingMotif } from './TracingMotif';

const MAX_SURFACE_HEIGHT_RATIO = 0.38;

interface SearchWaitingProps {
  points: readonly UnitPoint[];
  phase: WaitingPhase;
  isSlow: boolean;
  onCancel: () => void;
}

export function SearchWaiting({ points, phase, isSlow, onCancel }: SearchWaitingProps) {
  const { t } = useTranslation(['planner', 'common']);
  const { width, height } = useLayout();
  const [isPromptDismissed, setIsPromptDismissed] = useState(false);
  const isOffline = phase === 'offline';
  const hasPrompt = isSlow && !isOffline && !isPromptDismissed;
  const status = t(`waiting.phases.${phase}`);
  const headline = hasPrompt ? t('waiting.stillWorking') : status;
  const note = isOffline ? t('waiting.offlineNote') : t('waiting.firstSearchNote');
  useAnnouncement(headline);

  return (
    <View style={styles.container}>
      <TracingMotif
        points={points}
        size={Math.min(
          sizes.messageMaxWidth,
          width - 2 * spacing.lg,
          height * MAX_SURFACE_HEIGHT_RATIO,
        )}
        isPaused={isOffline}
      />
      <View style={[styles.stack, styles.messages]}>
        <AppText variant="headline" align="center" testID="search-status">
          {headline}
        </AppText>
        <AppText variant="detail" color="secondaryText" align="center" style={styles.note}>
          {hasPrompt ? status : note}
        </AppText>
      </View>
      <View style={styles.stack}>
        {hasPrompt && (
          <Button label={t('waiting.keepWaiting')} onPress={() => setIsPromptDismissed(true)} />
        )}
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  stack: { width: '100%', maxWidth: sizes.messageMaxWidth, gap: spacing.sm },
  // Room for a two-line status, so that the drawing and the button stay put when it changes.
  messages: {
    minHeight: 2 * (textStyles.headline.lineHeight + textStyles.detail.lineHeight) + spacing.sm,
    justifyContent: 'center',
  },
  note: { paddingHorizontal: spacing.xxl },
});
