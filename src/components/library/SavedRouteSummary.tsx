import { useMemo } from 'react';
import { View } from 'react-native';

import type { Coordinate } from '../../geometry/coordinates';
import { getMotifPoints } from '../../geometry/motifs';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { SavedRoute } from '../../services/savedRoutes/savedRoute';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, MotifDrawing } from '../common';
import { RouteDrawing } from '../route/RouteDrawing';

const THUMBNAIL_SIZE = 64;
/** A thumbnail's line is about 200 points long, so further coordinates would add no detail. */
const MAX_THUMBNAIL_COORDINATE_COUNT = 400;

function sampleCoordinates(coordinates: Coordinate[]): Coordinate[] {
  const stride = Math.ceil(coordinates.length / MAX_THUMBNAIL_COORDINATE_COUNT);
  return coordinates.filter((_, index) => index % stride === 0 || index === coordinates.length - 1);
}

/** The route's upright drawing with its name, motif, distance and date. */
export function SavedRouteSummary({ savedRoute }: { savedRoute: SavedRoute }) {
  const styles = useStyles();
  const { isHugeText } = useLayout();
  const { formatDate, formatKm } = useFormatters();
  const coordinates = useMemo(
    () => sampleCoordinates(savedRoute.coordinates),
    [savedRoute.coordinates],
  );

  return (
    <View style={[styles.summary, !isHugeText && styles.summaryRow]}>
      <View style={styles.thumbnail}>
        <RouteDrawing
          coordinates={coordinates}
          bearing={savedRoute.uprightBearing}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          padding={spacing.sm}
          strokeWidth={2}
        />
      </View>
      <View style={[styles.texts, !isHugeText && styles.textsInRow]}>
        <AppText variant="headline" numberOfLines={2}>
          {savedRoute.name}
        </AppText>
        <View style={styles.facts}>
          <MotifDrawing
            points={getMotifPoints(savedRoute.motifId, savedRoute.customPoints)}
            size={sizes.smallIcon}
            strokeWidth={1.5}
            color="secondaryText"
          />
          <AppText variant="detail" color="secondaryText" style={styles.factsText}>
            {`${formatKm(savedRoute.distanceKm)} · ${formatDate(savedRoute.createdAt)}`}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
  },
  summaryRow: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    backgroundColor: colors.landFill,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  texts: { gap: spacing.xs },
  textsInRow: { flex: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  factsText: { flex: 1 },
}));
