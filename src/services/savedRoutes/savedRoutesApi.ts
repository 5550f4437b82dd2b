import { ApiError, hasErrorCode } from '../api/apiError';
import { requestApi } from '../api/client';
import { requireSession } from '../auth/authInterceptors';
import type { RouteView } from '../routes/routeView';
import { getCachedRoutes, reloadCachedRoutes, updateCachedRoutes } from './savedRoutesCache';
import {
  deriveSavedRouteId,
  isAtRouteLimit,
  MAX_ROUTE_COUNT,
  ROUTE_LIMIT_CODE,
  type SavedRoute,
} from './savedRoute';

/** A route that is stored already, by a save whose reply was lost, needs no further slot. */
function hasSlotForRoute(userId: string, routeId: string): boolean {
  const routes = getCachedRoutes(userId);
  return !isAtRouteLimit(routes) || routes.some(({ id }) => id === routeId);
}

async function checkRouteLimit(userId: string, routeId: string): Promise<void> {
  if (hasSlotForRoute(userId, routeId)) return;
  // Another device may have deleted a route since the list was loaded.
  await reloadCachedRoutes(userId);
  if (hasSlotForRoute(userId, routeId)) return;
  throw new ApiError({ code: ROUTE_LIMIT_CODE, message: `Limit of ${MAX_ROUTE_COUNT} reached` });
}

function cacheRoute(savedRoute: SavedRoute): Promise<void> {
  return updateCachedRoutes(savedRoute.userId, (routes) =>
    routes.some(({ id }) => id === savedRoute.id)
      ? routes.map((route) => (route.id === savedRoute.id ? savedRoute : route))
      : [savedRoute, ...routes],
  );
}

export async function renameRoute(id: string, name: string): Promise<void> {
  await cacheRoute(await requestApi('patch', '/routes/{id}', { path: { id }, body: { name } }));
}

/** @throws ApiError with `ROUTE_LIMIT_CODE` if the app or the server finds the account full. */
export async function saveRoute(route: RouteView, name: string): Promise<void> {
  const { userId } = requireSession();
  const id = deriveSavedRouteId(route, userId);
  await checkRouteLimit(userId, id);

  const { motifId, customPoints, coordinates, distanceKm, targetKm, mode, uprightBearing } = route;
  const fields = { motifId, customPoints, coordinates, distanceKm, targetKm, mode, uprightBearing };
  const savedRoute = await requestApi('post', '/routes', { body: { id, name, ...fields } });
  // A repeated save returns the route as first stored, and the name may have been edited since.
  await (savedRoute.name === name ? cacheRoute(savedRoute) : renameRoute(id, name));
}

/** Succeeds as well if another device has deleted the route already. */
export async function deleteRoute({ id, userId }: SavedRoute): Promise<void> {
  try {
    await requestApi('delete', '/routes/{id}', { path: { id } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  await updateCachedRoutes(userId, (routes) => routes.filter((route) => route.id !== id));
}
