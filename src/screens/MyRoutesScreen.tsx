import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, LoadError, MessageView, Notice, Screen, ScreenHeader } from '../components/common';
import { RouteCounter } from '../components/library/RouteCounter';
import { SavedRouteList } from '../components/library/SavedRouteList';
import { SavedRouteSkeletons } from '../components/library/SavedRouteSkeletons';
import { useGoBackWhenSlotIsFree } from '../hooks/useGoBackWhenSlotIsFree';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSavedRoutes, useSavedRoutesQuery } from '../hooks/useSavedRoutes';
import type { RootStackScreenProps } from '../navigation/types';
import { isAtRouteLimit, MAX_ROUTE_COUNT } from '../services/savedRoutes/savedRoute';
import { useSessionStore } from '../stores/sessionStore';
import { requestSignIn } from '../stores/signInPromptStore';
import { spacing } from '../theme';

/** A tab, and also pushed above a route whose save waits for a free slot. */
export function MyRoutesScreen() {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const { name, params } = useRoute<RootStackScreenProps<'ManageRoutes'>['route']>();
  const pendingRouteName = name === 'ManageRoutes' ? params.pendingRouteName : undefined;
  const isTab = pendingRouteName === undefined;
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const { isError, isPaused, refetch } = useSavedRoutesQuery();
  const routes = useSavedRoutes();
  useGoBackWhenSlotIsFree(!isTab);

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) void refetch({ cancelRefetch: false });
    }, [isSignedIn, refetch]),
  );

  function renderNotices(isFull: boolean) {
    const hasRefreshError = isError && isOnline;
    const limitMessage = isTab
      ? t('limit.message', { limit: MAX_ROUTE_COUNT })
      : t('limit.pendingSave', { name: pendingRouteName });
    return (
      <View style={(isFull || hasRefreshError) && styles.notices}>
        {isFull && <Notice tone="caution" message={limitMessage} />}
        {hasRefreshError && (
          <Notice
            tone="error"
            message={t('myRoutes.refreshFailed')}
            actionLabel={t('common:actions.tryAgain')}
            onAction={() => refetch()}
          />
        )}
      </View>
    );
  }

  function renderContent() {
    if (!isSignedIn) {
      return (
        <MessageView
          title={t('signIn.reasons.sync')}
          body={t('myRoutes.guestBody', { limit: MAX_ROUTE_COUNT })}
        >
          <Button label={t('common:actions.signIn')} onPress={() => void requestSignIn('sync')} />
        </MessageView>
      );
    }
    if (routes === undefined) {
      return isError || isPaused ? <LoadError onRetry={refetch} /> : <SavedRouteSkeletons />;
    }
    return (
      <SavedRouteList
        routes={routes}
        notices={renderNotices(isAtRouteLimit(routes))}
        hasDeleteButtons={!isTab}
        bottomInset={isTab ? 0 : insets.bottom}
        onRefresh={refetch}
      />
    );
  }

  return (
    <Screen
      isTab={isTab}
      isScrollable={routes === undefined}
      header={
        <ScreenHeader
          title={t('common:tabs.myRoutes')}
          onBack={isTab ? undefined : navigation.goBack}
          trailing={routes && <RouteCounter routes={routes} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingBottom: spacing.md },
});
