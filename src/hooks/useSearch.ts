import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppConfig } from '../platform/PlatformContext';
import { subscribeToJob } from '../services/search/jobSocket';
import type { SearchRequest } from '../services/search/searchJob';
import {
  applyJobEvent,
  cancelSearch,
  createSearchQuery,
  SEARCH_TIMEOUT_MS,
  SLOW_SEARCH_MS,
} from '../services/search/searchQuery';
import { createSearchRequest } from '../services/search/searchRequest';
import { getSearchState, type SearchState } from '../services/search/searchState';
import { useIsOnline } from './useIsOnline';
import { useIsAppActive } from './useIsAppActive';
import { useHasTimePassed } from './useHasTimePassed';

export interface Search {
  request: SearchRequest;
  state: SearchState;
  /** True once the job has run for 180 s. */
  isSlow: boolean;
  /** Replaces this search with a new one for the current draft. */
  restartSearch: () => void;
}

/** Searches for the draft while the component is mounted, and cancels the job on unmounting. */
export function useSearch(): Search {
  const queryClient = useQueryClient();
  const { apiUrl } = useAppConfig();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const [request, setRequest] = useState(createSearchRequest);
  const { refetch, data, error, dataUpdatedAt, errorUpdatedAt } = useQuery(
    createSearchQuery(request),
  );
  const state = getSearchState({ data, error, dataUpdatedAt, errorUpdatedAt }, isOnline);

  const runningSinceMs = state.kind === 'waiting' && data ? data.submittedAtMs : null;
  const isSlow = useHasTimePassed(runningSinceMs && runningSinceMs + SLOW_SEARCH_MS);
  const isOverdue = useHasTimePassed(runningSinceMs && runningSinceMs + SEARCH_TIMEOUT_MS);
  const shouldListen = runningSinceMs !== null && isOnline && isAppActive;

  useEffect(() => {
    if (!shouldListen) return undefined;
    return subscribeToJob(apiUrl, request.id, (job) => applyJobEvent(queryClient, job));
  }, [shouldListen, apiUrl, request.id, queryClient]);

  useEffect(() => {
    if (isOverdue) void refetch();
  }, [isOverdue, refetch]);

  useEffect(() => () => cancelSearch(queryClient, request.id), [queryClient, request.id]);

  return { request, state, isSlow, restartSearch: () => setRequest(createSearchRequest()) };
}
