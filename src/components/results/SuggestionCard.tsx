import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Suggestion } from '../../services/search/searchJob';
import type { SuggestionMark } from '../../services/search/suggestionMarks';
import { createThemedStyles, fontFamilies, spacing } from '../../theme';
import { AppText, Chip } from '../common';
import { MiniMap } from '../map/MiniMap';
import { ResultCard } from './ResultCard';

const SCORE_BAR_HEIGHT = 4;

interface SuggestionCardProps {
  suggestion: Suggestion;
  motifName: string;
  marks: SuggestionMark[];
  traceDelayMs: number;
  onPress: () => void;
}

export function SuggestionCard({
  suggestion,
  motifName,
  marks,
  traceDelayMs,
  onPress,
}: SuggestionCardProps) {
  const { t } = useTranslation(['planner', 'map']);
  const styles = useStyles();
  const { formatKm, formatSpokenKm, formatStartDistance, formatPercent } = useFormatters();
  const { coordinates, uprightBearing, distanceKm, deviationPct, score, startDistanceM } =
    suggestion;

  const startText = formatStartDistance(startDistanceM);
  const spokenSummary = t('card.spokenSummary', {
    motif: motifName,
    distance: formatSpokenKm(distanceKm),
    deviation: Math.round(deviationPct),
    score,
  });
  const markLabels = marks.map((mark) => t(`card.marks.${mark}`));

  return (
    <ResultCard
      testID="suggestion-card"
      aria-label={[spokenSummary, startText, ...markLabels].join('. ')}
      onPress={onPress}
    >
      <MiniMap coordinates={coordinates} bearing={uprightBearing} traceDelayMs={traceDelayMs} />
      <View style={styles.body}>
        <View>
          <AppText variant="title">{formatKm(distanceKm)}</AppText>
          <AppText variant="detail" color="secondaryText">
            {t('map:route.deviation', { percent: formatPercent(deviationPct) })}
          </AppText>
        </View>
        <View style={styles.score}>
          <AppText variant="detail" style={styles.scoreLabel}>
            {t('map:route.match', { score })}
          </AppText>
          <View style={styles.scoreTrack}>
            <View style={[styles.scoreBar, { width: `${score}%` }]} />
          </View>
        </View>
        <AppText variant="detail" color="secondaryText">
          {startText}
        </AppText>
        {marks.length > 0 && (
          <View style={styles.marks}>
            {marks.map((mark) => (
              <Chip
                key={mark}
                label={t(`card.marks.${mark}`)}
                tone={mark === 'bestMatch' ? 'accent' : 'neutral'}
              />
            ))}
          </View>
        )}
      </View>
    </ResultCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { gap: spacing.xs + 2, padding: spacing.md - 2 },
  score: { gap: spacing.xs },
  scoreLabel: { fontFamily: fontFamilies.semiBold },
  scoreTrack: { borderRadius: SCORE_BAR_HEIGHT / 2, backgroundColor: colors.inputFill },
  scoreBar: {
    height: SCORE_BAR_HEIGHT,
    borderRadius: SCORE_BAR_HEIGHT / 2,
    backgroundColor: colors.accentColor,
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
