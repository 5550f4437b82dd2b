import { useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SavedRoute } from '../services/savedRoutes/savedRoute';
import { createSavedRoutesQuery } from '../services/savedRoutes/savedRoutesCache';
import { useSessionStore } from '../stores/sessionStore';

export const DELETE_ROUTE_MUTATION_KEY = ['deleteRoute'];

export function useSavedRoutesQuery() {
  const userId = useSessionStore(({ session }) => session?.userId ?? null);
  return useQuery(createSavedRoutesQuery(userId));
}

/**
 * Returns the user's routes, newest first, or undefined until they have loaded. A route is left
 * out while it is being deleted, so it returns by itself if the request fails.
 */
export function useSavedRoutes(): SavedRoute[] | undefined {
  const routes = useSavedRoutesQuery().data?.routes;
  const deletingIds = useMutationState({
    filters: { mutationKey: DELETE_ROUTE_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as SavedRoute).id,
  });
  return useMemo(
    () => routes?.filter(({ id }) => !deletingIds.includes(id)),
    [routes, deletingIds],
  );
}
