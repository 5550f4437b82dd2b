import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import type { RouteView } from '../../services/routes/routeView';
import { IconButton } from '../common';
import { RenameRouteButton } from './RenameRouteButton';
import { DeleteRouteDialog } from './DeleteRouteDialog';

/** Rename and delete, for Route detail. Renders nothing until `route` is saved. */
export function SavedRouteButtons({ route }: { route: RouteView }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const savedRoute = useSavedRoute(route);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  function closeDeleteDialog(isConfirmed: boolean) {
    setIsDeleteDialogVisible(false);
    // A suggestion or an example exists without its saved copy, so its screen stays.
    if (isConfirmed && route.kind === 'saved') navigation.goBack();
  }

  if (savedRoute === undefined) return null;

  return (
    <View style={styles.buttons}>
      <RenameRouteButton savedRoute={savedRoute} />
      <IconButton
        icon="trash-outline"
        color="destructiveColor"
        label={t('delete.action')}
        disabled={!isOnline}
        onPress={() => setIsDeleteDialogVisible(true)}
      />
      <DeleteRouteDialog
        savedRoute={savedRoute}
        isVisible={isDeleteDialogVisible}
        onClose={closeDeleteDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
