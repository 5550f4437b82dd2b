import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRouteNameForm } from '../../hooks/useRouteNameForm';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useSaveFlow } from '../../hooks/useSaveFlow';
import type { RouteView } from '../../services/routes/routeView';
import { MAX_ROUTE_COUNT } from '../../services/savedRoutes/savedRoute';
import { Button, Dialog, showToast } from '../common';
import { ActionTile } from '../route/ActionTile';
import { RouteNameFields } from './RouteNameFields';

interface SaveRouteTileProps {
  route: RouteView;
  /** Prefills the name dialog. */
  name: string;
}

export function SaveRouteTile({ route, name }: SaveRouteTileProps) {
  const { t } = useTranslation(['library', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isSaved = useSavedRoute(route) !== undefined;
  const form = useRouteNameForm(name);
  const flow = useSaveFlow(route, () => showToast(t('save.success')));
  const isAtLimit = flow.step === 'limit';

  // Both steps share one dialog, because iOS cannot present one while another is closing.
  return (
    <>
      <ActionTile
        variant={isSaved ? 'done' : 'secondary'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? t('save.saved') : t('common:actions.save')}
        isBusy={flow.isSaving && flow.step === 'idle'}
        disabled={!isSaved && !isOnline}
        onPress={() => void flow.startSaving()}
      />
      <Dialog
        isVisible={flow.step === 'name' || isAtLimit}
        title={isAtLimit ? t('limit.message', { limit: MAX_ROUTE_COUNT }) : t('name.title')}
        message={isAtLimit ? t('limit.pendingSave', { name: flow.submittedName }) : undefined}
        onDismiss={flow.dismissDialog}
      >
        {isAtLimit ? (
          <>
            <Button label={t('limit.openMyRoutes')} onPress={flow.openMyRoutes} />
            <Button
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={flow.dismissDialog}
            />
          </>
        ) : (
          <RouteNameFields
            form={form}
            isBusy={flow.isSaving}
            error={flow.error && getErrorMessage(flow.error, t('save.failed'))}
            onSubmit={(typedName) => void flow.submitName(typedName)}
            onCancel={flow.dismissDialog}
          />
        )}
      </Dialog>
    </>
  );
}
