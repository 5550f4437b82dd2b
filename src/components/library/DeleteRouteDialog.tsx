import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteRoute } from '../../hooks/useRouteMutations';
import type { SavedRoute } from '../../services/savedRoutes/savedRoute';
import { AppText, ConfirmDialog, showToast } from '../common';
import { SavedRouteSummary } from './SavedRouteSummary';

interface DeleteRouteDialogProps {
  savedRoute: SavedRoute;
  isVisible: boolean;
  onClose: (isConfirmed: boolean) => void;
}

/** Closes at once on confirmation. The route disappears, and returns if the request fails. */
export function DeleteRouteDialog({ savedRoute, isVisible, onClose }: DeleteRouteDialogProps) {
  const { t } = useTranslation(['library', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const deletion = useDeleteRoute({
    onSuccess: () => showToast(t('delete.success'), 'trash'),
    onFailure: (error) => showToast(getErrorMessage(error, t('delete.failed')), 'alert-circle'),
  });

  function confirmDeletion() {
    deletion.mutate(savedRoute);
    onClose(true);
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('delete.title')}
      confirmLabel={t('common:actions.delete')}
      disabled={!isOnline}
      onConfirm={confirmDeletion}
      onCancel={() => onClose(false)}
    >
      <SavedRouteSummary savedRoute={savedRoute} />
      <AppText color="secondaryText">{t('delete.body')}</AppText>
    </ConfirmDialog>
  );
}
