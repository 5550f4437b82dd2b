import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useExportRoute } from '../../hooks/useRouteMutations';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import type { RouteView } from '../../services/routes/routeView';
import { showToast } from '../common';
import { ActionTile } from '../route/ActionTile';

interface ExportRouteTileProps {
  route: RouteView;
  /** Names the track and the file of a route that is not saved. */
  name: string;
}

export function ExportRouteTile({ route, name }: ExportRouteTileProps) {
  const { t } = useTranslation('library');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const savedRouteId = useSavedRoute(route)?.id;
  const exporting = useExportRoute({
    onFailure: (error) => showToast(getErrorMessage(error, t('export.failed')), 'alert-circle'),
  });

  return (
    <ActionTile
      icon="share-outline"
      label={t('export.action')}
      isBusy={exporting.isPending}
      disabled={!isOnline}
      onPress={() => exporting.mutate({ savedRouteId, name, coordinates: route.coordinates })}
    />
  );
}
