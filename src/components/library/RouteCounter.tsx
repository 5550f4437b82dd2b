import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  isAtRouteLimit,
  MAX_ROUTE_COUNT,
  type SavedRoute,
} from '../../services/savedRoutes/savedRoute';
import { breakpoints, createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../common';

export function RouteCounter({ routes }: { routes: SavedRoute[] }) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const routeCount = routes.length;
  const isFull = isAtRouteLimit(routes);

  return (
    <View
      accessible
      aria-label={t('myRoutes.counterLabel', { routeCount, limit: MAX_ROUTE_COUNT })}
      style={[styles.counter, isFull && styles.fullCounter]}
    >
      <AppText
        variant="headline"
        color={isFull ? 'cautionText' : 'secondaryText'}
        maxFontSizeMultiplier={breakpoints.largeFontScale}
      >
        {`${routeCount}/${MAX_ROUTE_COUNT}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.inputFill,
    borderRadius: radii.capsule,
  },
  fullCounter: { backgroundColor: colors.cautionFill },
}));
