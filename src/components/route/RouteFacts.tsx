import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFinishDistanceM } from '../../geometry/routeLine';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { RouteView } from '../../services/routes/routeView';
import { fontFamilies, spacing } from '../../theme';
import { AppText, Chip } from '../common';

const NO_BREAK_SPACE = '\u00A0';

/** The route's figures, and what a runner will meet on it. Unknown and zero values are omitted. */
export function RouteFacts({ route }: { route: RouteView }) {
  const { t } = useTranslation('map');
  const { formatKm, formatSpokenKm, formatMeters, formatStartDistance, formatPercent } =
    useFormatters();
  const { isLargeText } = useLayout();
  const { distanceKm, deviationPct, details, coordinates, kind } = route;

  const figures = [formatKm(distanceKm)];
  const spokenFigures = [formatSpokenKm(distanceKm)];
  // The runner never chose an example's target distance.
  if (kind !== 'example') {
    const deviation = t('route.deviation', { percent: formatPercent(deviationPct) });
    figures.push(deviation);
    spokenFigures.push(deviation);
  }
  if (details) {
    figures.push(t('route.match', { score: details.score }));
    spokenFigures.push(t('route.spokenMatch', { score: details.score }));
  }

  /** Lines break only between facts, unless the text is so large that one fact may not fit. */
  function joinFacts(facts: string[]): string {
    return facts
      .map((fact) => (isLargeText ? fact : fact.replaceAll(' ', NO_BREAK_SPACE)))
      .join(`${NO_BREAK_SPACE}· `);
  }

  function describeDistance(
    key: 'endsAway' | 'steps' | 'tunnels' | 'mainRoads',
    distanceM: number | null | undefined,
  ) {
    if (!distanceM || distanceM < 1) return null;
    return t(`route.${key}`, { distance: formatMeters(distanceM) });
  }

  const notes = [
    details && formatStartDistance(details.startDistanceM),
    describeDistance('endsAway', getFinishDistanceM(coordinates)),
    details && t('route.turns', { count: details.turnCount }),
    describeDistance('steps', details?.stepsM),
    describeDistance('tunnels', details?.tunnelM),
    describeDistance('mainRoads', details?.mainRoadM),
  ].filter((note) => note !== null);

  return (
    <View style={styles.facts}>
      <View style={styles.figureRow}>
        <AppText variant="detail" aria-label={spokenFigures.join(', ')} style={styles.figures}>
          {joinFacts(figures)}
        </AppText>
        {kind === 'example' && (
          <Chip tone="caution" icon="footsteps-outline" label={t('route.notTested')} />
        )}
      </View>
      {notes.length > 0 && (
        <AppText variant="detail" color="secondaryText" aria-label={notes.join(', ')}>
          {joinFacts(notes)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 2 },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  figures: { flexShrink: 1, fontFamily: fontFamilies.semiBold },
});
