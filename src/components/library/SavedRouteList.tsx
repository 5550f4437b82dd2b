import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createSavedRouteView } from '../../services/routes/routeView';
import { MAX_ROUTE_COUNT, type SavedRoute } from '../../services/savedRoutes/savedRoute';
import { sizes, spacing } from '../../theme';
import { AppText, Button, Icon, MessageView } from '../common';
import { DeleteRouteDialog } from './DeleteRouteDialog';
import { SAVED_ROUTE_ROW_HEIGHT, SavedRouteRow } from './SavedRouteRow';

/** The rows off screen render once, after the first frame, so scrolling itself renders nothing. */
const DRAW_DISTANCE = MAX_ROUTE_COUNT * SAVED_ROUTE_ROW_HEIGHT;

interface SavedRouteListProps {
  routes: SavedRoute[];
  /** Scrolls with the rows, above the first. */
  notices: ReactElement;
  hasDeleteButtons: boolean;
  bottomInset: number;
  onRefresh: () => Promise<unknown>;
}

export function SavedRouteList({
  routes,
  notices,
  hasDeleteButtons,
  bottomInset,
  onRefresh,
}: SavedRouteListProps) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useStackNavigation();
  const refreshProps = usePullToRefresh(onRefresh);
  // The route outlasts `isVisible`, so that the dialog keeps its content while it fades out.
  const [deletion, setDeletion] = useState<{ savedRoute: SavedRoute; isVisible: boolean }>();
  const openSwipeableRef = useRef<SwipeableMethods>(null);

  const closeOtherSwipeable = useCallback((swipeable: SwipeableMethods | null) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  const openRoute = useCallback(
    (savedRoute: SavedRoute) => {
      closeOtherSwipeable(null);
      navigation.navigate('RouteDetail', { route: createSavedRouteView(savedRoute) });
    },
    [navigation, closeOtherSwipeable],
  );

  const askToDelete = useCallback(
    (savedRoute: SavedRoute) => setDeletion({ savedRoute, isVisible: true }),
    [],
  );

  const emptyView = (
    <MessageView motifId="star" title={t('myRoutes.empty')}>
      <Button
        label={t('common:actions.goToMap')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
      />
    </MessageView>
  );

  const footer = (
    <View style={[styles.footer, { paddingBottom: spacing.lg + bottomInset }]}>
      <Icon name="lock-closed-outline" color="secondaryText" size={sizes.smallIcon} />
      <AppText variant="detail" color="secondaryText" style={styles.footerText}>
        {t('myRoutes.footer')}
      </AppText>
    </View>
  );

  return (
    <>
      {routes.length === 0 ? (
        <ScrollView
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={styles.emptyContent}
        >
          {notices}
          {emptyView}
        </ScrollView>
      ) : (
        <FlashList
          data={routes}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <SavedRouteRow
              savedRoute={item}
              hasDeleteButton={hasDeleteButtons}
              onOpen={openRoute}
              onDelete={askToDelete}
              onSwipeOpen={closeOtherSwipeable}
            />
          )}
          drawDistance={DRAW_DISTANCE}
          ListHeaderComponent={notices}
          ListFooterComponent={footer}
          refreshControl={<RefreshControl {...refreshProps} />}
          onScrollBeginDrag={() => closeOtherSwipeable(null)}
          // By default a new first row would be inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
      {deletion && (
        <DeleteRouteDialog
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  footerText: { flexShrink: 1 },
});
