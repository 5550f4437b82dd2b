import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { Alternative } from '../../services/search/searchJob';
import { createThemedStyles, durationsMs, radii, spacing } from '../../theme';
import { AppText, PressableScale } from '../common';
import { MiniMap } from '../map/MiniMap';

const MAX_CARD_WIDTH = 132;

interface AlternativeListProps {
  alternatives: Alternative[];
  onOpen: (alternative: Alternative) => void;
}

/** Routes that the search found at the same start for another shape or distance. */
export function AlternativeList({ alternatives, onOpen }: AlternativeListProps) {
  const { t } = useTranslation(['planner', 'common']);
  const styles = useStyles();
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
            <PressableScale
              key={suggestion.id}
              testID="alternative-card"
              aria-label={`${motifName}, ${formatSpokenKm(targetKm)}`}
              onPress={() => onOpen(alternative)}
              style={[styles.card, !isLargeText && styles.rowCard]}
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
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm, marginBottom: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.separatorStroke,
    backgroundColor: colors.cardFill,
  },
  rowCard: { flex: 1, maxWidth: MAX_CARD_WIDTH },
  label: { paddingVertical: spacing.sm, paddingHorizontal: 2 },
}));
