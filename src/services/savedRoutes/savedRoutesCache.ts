import { queryOptions, skipToken } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { queryClient } from '../api/queryClient';
import { sendRawRequest } from '../api/client';
import type { SavedRoute } from './savedRoute';

const QUERY_KEY_ROOT = 'savedRoutes';

interface SavedRouteList {
  /** Newest first. */
  routes: SavedRoute[];
  /** Null after a local change, when the list no longer equals any server response. */
  etag: string | null;
}

function getQueryKey(userId: string | null) {
  return [QUERY_KEY_ROOT, userId] as const;
}

function getCachedList(userId: string): SavedRouteList | undefined {
  return queryClient.getQueryData(getQueryKey(userId));
}

/** The server forbids HTTP caching of private data, so the app revalidates its own copy. */
async function fetchList(userId: string): Promise<SavedRouteList> {
  const cachedList = getCachedList(userId);
  const response = await sendRawRequest<SavedRoute[]>({
    url: '/routes',
    headers: cachedList?.etag ? { 'If-None-Match': cachedList.etag } : {},
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  if (cachedList && response.status === HttpStatusCode.NotModified) return cachedList;
  const etag: unknown = response.headers.etag;
  return { routes: response.data, etag: typeof etag === 'string' ? etag : null };
}

/** The query is idle for a guest, whose `userId` is null. */
export function createSavedRoutesQuery(userId: string | null) {
  return queryOptions({
    queryKey: getQueryKey(userId),
    queryFn: userId === null ? skipToken : () => fetchList(userId),
    // The list stays readable offline for as long as the app runs.
    gcTime: Infinity,
  });
}

export function getCachedRoutes(userId: string): SavedRoute[] {
  return getCachedList(userId)?.routes ?? [];
}

/** Unlike the query, this fails at once without a connection instead of waiting for one. */
export async function reloadCachedRoutes(userId: string): Promise<void> {
  queryClient.setQueryData(getQueryKey(userId), await fetchList(userId));
}

/** Applies a change that the server has confirmed, without downloading the whole list again. */
export async function updateCachedRoutes(
  userId: string,
  updateRoutes: (routes: SavedRoute[]) => SavedRoute[],
): Promise<void> {
  const queryKey = getQueryKey(userId);
  // A list request that started before the change would undo it.
  await queryClient.cancelQueries({ queryKey });
  const list = getCachedList(userId);
  if (list === undefined) invalidateCachedRoutes();
  else queryClient.setQueryData(queryKey, { routes: updateRoutes(list.routes), etag: null });
}

export function invalidateCachedRoutes(): void {
  void queryClient.invalidateQueries({ queryKey: [QUERY_KEY_ROOT] });
}

export function removeCachedRoutes(): void {
  queryClient.removeQueries({ queryKey: [QUERY_KEY_ROOT] });
}
