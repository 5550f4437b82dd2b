import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SavedRoute } from '../../services/savedRoutes/savedRoute';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, Icon, IconButton, PressableScale } from '../common';
import { SavedRouteSummary } from './SavedRouteSummary';

export const SAVED_ROUTE_ROW_HEIGHT = 88;

interface SavedRouteRowProps {
  savedRoute: SavedRoute;
  /** Replaces the chevron with a delete button, for a user who came to free a slot. */
  hasDeleteButton: boolean;
  onOpen: (savedRoute: SavedRoute) => void;
  onDelete: (savedRoute: SavedRoute) => void;
  onSwipeOpen: (swipeable: SwipeableMethods | null) => void;
}

export const SavedRouteRow = memo(function SavedRouteRow({
  savedRoute,
  hasDeleteButton,
  onOpen,
  onDelete,
  onSwipeOpen,
}: SavedRouteRowProps) {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles();
  const { formatDate, formatSpokenKm } = useFormatters();
  const isOnline = useIsOnline();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedRouteId, setSwipedRouteId] = useState<string | null>(null);
  const { id, name, motifId, distanceKm, createdAt } = savedRoute;
  const isSwiped = swipedRouteId === id;

  // The list recycles this component for other routes, which must not inherit an open action.
  useEffect(() => swipeableRef.current?.reset(), [id]);

  function openRoute() {
    // The touch that swipes a row is not a request to open its route.
    if (!isSwiped) onOpen(savedRoute);
  }

  function requestDeletion() {
    swipeableRef.current?.close();
    onDelete(savedRoute);
  }

  function startSwipe() {
    setSwipedRouteId(id);
    onSwipeOpen(swipeableRef.current);
  }

  function renderDeleteAction() {
    return (
      <PressableScale
        aria-hidden={!isSwiped}
        disabled={!isSwiped || !isOnline}
        onPress={requestDeletion}
        style={styles.deleteAction}
      >
        <Icon name="trash-outline" color="onDestructiveText" />
        <AppText variant="caption" color="onDestructiveText">
          {t('common:actions.delete')}
        </AppText>
      </PressableScale>
    );
  }

  const facts = [t(`common:motifs.${motifId}`), formatSpokenKm(distanceKm), formatDate(createdAt)];
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isOnline}
      overshootFriction={8}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableWillClose={() => setSwipedRouteId(null)}
      containerStyle={styles.swipeable}
    >
      <View style={styles.card}>
        <Pressable
          role="button"
          testID="saved-route"
          aria-label={[name, ...facts].join(', ')}
          accessibilityActions={isOnline ? [{ name: 'delete', label: t('delete.action') }] : []}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') requestDeletion();
          }}
          onPress={openRoute}
          style={({ pressed }) => [styles.content, pressed && styles.pressedContent]}
        >
          <SavedRouteSummary savedRoute={savedRoute} />
          {!hasDeleteButton && (
            <Icon name="chevron-forward" color="inputBorder" size={sizes.smallIcon} />
          )}
        </Pressable>
        {hasDeleteButton && (
          <IconButton
            icon="trash-outline"
            color="destructiveColor"
            label={t('delete.namedAction', { name })}
            disabled={!isOnline}
            onPress={requestDeletion}
            style={styles.deleteButton}
          />
        )}
      </View>
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // The card slides past the list's margin to the edge of the screen.
  swipeable: { overflow: 'visible', marginBottom: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.cardFill,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  content: {
    flex: 1,
    minHeight: SAVED_ROUTE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  pressedContent: { backgroundColor: colors.inputFill },
  deleteButton: { marginRight: spacing.sm },
  deleteAction: {
    minWidth: SAVED_ROUTE_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.destructiveColor,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
}));
