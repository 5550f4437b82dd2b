import { View } from 'react-native';

import { getMotifPoints } from '../../geometry/motifs';
import { useFormatters } from '../../hooks/useFormatters';
import type { SavedRoute } from '../../services/savedRoutes/savedRoute';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, MotifDrawing } from '../common';
import { RouteDrawing } from '../route/RouteDrawing';

const THUMBNAIL_SIZE = 64;

/** The route's upright drawing beside its name, motif, distance and date. */
export function SavedRouteSummary({ savedRoute }: { savedRoute: SavedRoute }) {
  const styles = useStyles();
  const { formatDate, formatKm } = useFormatters();

  return (
    <View style={styles.summary}>
      <View style={styles.thumbnail}>
        <RouteDrawing
          coordinates={savedRoute.coordinates}
          bearing={savedRoute.uprightBearing}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          padding={spacing.sm}
          strokeWidth={2}
        />
      </View>
      <View style={styles.texts}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  thumbnail: {
    backgroundColor: colors.landFill,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  texts: { flex: 1, gap: spacing.xs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  factsText: { flex: 1 },
}));
