import { v5 } from 'uuid';

import type { ApiSchemas } from '../api/types';
import type { RouteView } from '../routes/routeView';

export type SavedRoute = ApiSchemas['SavedRouteBody'];

export const MAX_ROUTE_COUNT = 20;
export const ROUTE_LIMIT_CODE = 'route_limit_reached';

/**
 * Returns the id under which `userId` saves `route`. It is derived, not random, so a save that is
 * repeated after a lost reply, after a restart or on another device stores one route.
 */
export function deriveSavedRouteId(route: RouteView, userId: string): string {
  return route.kind === 'saved' ? route.id : v5(`${route.kind}/${route.id}`, userId);
}

export function isAtRouteLimit(routes: readonly SavedRoute[]): boolean {
  return routes.length >= MAX_ROUTE_COUNT;
}
