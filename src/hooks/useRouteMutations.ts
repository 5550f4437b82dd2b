import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { useAdapters } from '../platform/PlatformContext';
import { isSessionEndedError } from '../services/auth/authInterceptors';
import type { RouteView } from '../services/routes/routeView';
import { fetchGpxFile, type ExportedRoute } from '../services/savedRoutes/gpxExport';
import { deleteRoute, renameRoute, saveRoute } from '../services/savedRoutes/savedRoutesApi';
import { invalidateCachedRoutes } from '../services/savedRoutes/savedRoutesCache';
import { ensureSignedIn } from '../stores/signInPromptStore';
import { DELETE_ROUTE_MUTATION_KEY } from './useSavedRoutes';
import { useHaptics } from './useHaptics';

/** These run even if the calling component has unmounted. */
interface OutcomeHandlers {
  onSuccess?: () => void;
  /** Not called if the user declined to sign in again. */
  onFailure?: (error: Error) => void;
}

function useReportedMutation<Variables>(
  options: UseMutationOptions<void, Error, Variables>,
  { onSuccess, onFailure }: OutcomeHandlers,
) {
  const playHaptic = useHaptics();
  return useMutation({
    ...options,
    onSuccess: () => onSuccess?.(),
    onError: (error) => {
      if (isSessionEndedError(error)) return;
      playHaptic('error');
      onFailure?.(error);
    },
  });
}

const COLLECTION_CHANGE_OPTIONS = {
  // Changes run one after another, so a save never overtakes the deletion that frees its slot.
  scope: { id: 'savedRoutes' },
  // After a failure, a reply may have been lost, or another device may have changed the list.
  onSettled: (_data: unknown, error: Error | null) => {
    if (error !== null) invalidateCachedRoutes();
  },
};

export function useSaveRoute(route: RouteView, handlers: OutcomeHandlers) {
  const mutationFn = (name: string) => saveRoute(route, name);
  return useReportedMutation({ ...COLLECTION_CHANGE_OPTIONS, mutationFn }, handlers);
}

export function useRenameRoute(savedRouteId: string, handlers: OutcomeHandlers) {
  const mutationFn = (name: string) => renameRoute(savedRouteId, name);
  return useReportedMutation({ ...COLLECTION_CHANGE_OPTIONS, mutationFn }, handlers);
}

export function useDeleteRoute(handlers: OutcomeHandlers) {
  const options = { mutationKey: DELETE_ROUTE_MUTATION_KEY, mutationFn: deleteRoute };
  return useReportedMutation({ ...COLLECTION_CHANGE_OPTIONS, ...options }, handlers);
}

/** Asks a guest to sign in, then opens the share sheet with the route's GPX file. */
export function useExportRoute(handlers: OutcomeHandlers) {
  const { fileSharing } = useAdapters();
  async function exportRoute(route: ExportedRoute): Promise<void> {
    if (await ensureSignedIn('export')) await fileSharing.shareFile(await fetchGpxFile(route));
  }
  return useReportedMutation({ mutationFn: exportRoute }, handlers);
}
