import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRenameRoute } from '../../hooks/useRouteMutations';
import { useRouteNameForm } from '../../hooks/useRouteNameForm';
import { hasErrorCode } from '../../services/api/apiError';
import { normalizeRouteName } from '../../services/savedRoutes/routeName';
import type { SavedRoute } from '../../services/savedRoutes/savedRoute';
import { Dialog, IconButton, showToast } from '../common';
import { RouteNameFields } from './RouteNameFields';

export function RenameRouteButton({ savedRoute }: { savedRoute: SavedRoute }) {
  const { t } = useTranslation('library');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const form = useRouteNameForm(savedRoute.name);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const renaming = useRenameRoute(savedRoute.id, {
    onSuccess: () => {
      setIsDialogVisible(false);
      form.reset({ name: normalizeRouteName(form.getValues('name')) }, { keepDirtyValues: false });
      showToast(t('rename.success'));
    },
    onFailure: (error) => {
      // The refreshed list no longer holds the route, which removes this dialog.
      if (hasErrorCode(error, 'not_found')) showToast(t('rename.notFound'), 'alert-circle');
    },
  });

  function openDialog() {
    renaming.reset();
    setIsDialogVisible(true);
  }

  /** Only Cancel discards the typed name. A stray tap on the scrim keeps it. */
  function cancelRenaming() {
    setIsDialogVisible(false);
    form.reset({ name: savedRoute.name }, { keepDirtyValues: false });
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('rename.action')}
        disabled={!isOnline}
        onPress={openDialog}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('name.title')}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <RouteNameFields
          form={form}
          isBusy={renaming.isPending}
          error={renaming.error && getErrorMessage(renaming.error, t('save.failed'))}
          onSubmit={renaming.mutate}
          onCancel={cancelRenaming}
        />
      </Dialog>
    </>
  );
}
