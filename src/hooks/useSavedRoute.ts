import { useMemo } from 'react';

import type { RouteView } from '../services/routes/routeView';
import { deriveSavedRouteId, type SavedRoute } from '../services/savedRoutes/savedRoute';
import { useSessionStore } from '../stores/sessionStore';
import { useSavedRoutes } from './useSavedRoutes';

/** Returns the user's saved copy of `route`, or undefined if there is none. */
export function useSavedRoute(route: RouteView): SavedRoute | undefined {
  const userId = useSessionStore(({ session }) => session?.userId);
  const savedRouteId = useMemo(() => userId && deriveSavedRouteId(route, userId), [route, userId]);
  return useSavedRoutes()?.find(({ id }) => id === savedRouteId);
}
