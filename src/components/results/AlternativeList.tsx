import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { Alternative } from '../../services/search/searchJob';
import { durationsMs, spacing } from '../../theme';
import { AppText } from '../common';
import { MiniMap } from '../map/MiniMap';
import { ResultCard } from './ResultCard';

const MAX_CARD_WIDTH = 132;

interface AlternativeListProps {
  alternatives: Alternative[];
  onOpen: (alternative: Alternative) => void;
}

/** Routes that the search found at the same start for another shape or distance. */
export function AlternativeList({ alternatives, onOpen }: AlternativeListProps) {
  const { t } = useTranslation(['planner', 'common']);
  const { formatKm, formatSpokenKm } = useFormatters();
  const { isLargeText } = useLayout();

  return (
    <View style={styles.container}>
      <AppText variant="headline" align="center" isHeading>
        {t('empty.alternatives')}
      </AppText>
      <View style={isLargeText ? styles.column : styles.row}>
        {alternatives.map((alternative, index) => {
          const { motifId, targetKm, suggestion } = alternative;
          const motifName = t(`common:motifs.${motifId}`);
          return (
            <ResultCard
              key={suggestion.id}
              testID="alternative-card"
              aria-label={`${motifName}, ${formatSpokenKm(targetKm)}`}
              onPress={() => onOpen(alternative)}
              style={!isLargeText && styles.rowCard}
            >
              <MiniMap
                coordinates={suggestion.coordinates}
                bearing={suggestion.uprightBearing}
                aspectRatio={isLargeText ? 2 : 1}
                traceDelayMs={index * durationsMs.traceStagger}
                hasNeedle={false}
              />
              <AppText variant="caption" align="center" style={styles.label}>
                {`${motifName} · ${formatKm(targetKm)}`}
              </AppText>
            </ResultCard>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  rowCard: { flex: 1, maxWidth: MAX_CARD_WIDTH },
  label: { paddingVertical: spacing.sm, paddingHorizontal: 2 },
});
