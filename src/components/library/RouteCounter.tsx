import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_ROUTE_COUNT } from '../../services/savedRoutes/savedRoute';
import { breakpoints, createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../common';

export function RouteCounter({ routeCount }: { routeCount: number }) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const isFull = routeCount >= MAX_ROUTE_COUNT;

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
