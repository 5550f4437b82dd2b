/** One query per search: its first fetch submits the job, and each later one polls it. */

import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/apiError';
import { requestApi } from '../api/client';
import { isJobActive, isJobAhead, type SearchJob, type SearchRequest } from './searchJob';

const POLL_INTERVAL_MS = 3000;
export const SLOW_SEARCH_MS = 180_000;
export const SEARCH_TIMEOUT_MS = 300_000;

export interface SearchProgress {
  job: SearchJob;
  /** When the server accepted the job. The device's clock, which may differ from the server's. */
  submittedAtMs: number;
}

/** The part of a query's state that tells how a search stands. */
export interface SearchQueryState {
  data: SearchProgress | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  errorUpdatedAt: number;
}

function getQueryKey(jobId: string): string[] {
  return ['search', jobId];
}

function getProgress(client: QueryClient, jobId: string): SearchProgress | undefined {
  return client.getQueryData<SearchProgress>(getQueryKey(jobId));
}

/** Best effort: the server ends a job by itself after the timeout. */
function cancelJob(jobId: string): void {
  requestApi('delete', '/search/{id}', { path: { id: jobId } }).catch(() => undefined);
}

/** The client's job id makes it safe for the query to repeat this after a lost response. */
async function submitJob(request: SearchRequest, signal: AbortSignal): Promise<SearchProgress> {
  // The request is not aborted: a cancellation that overtook it would leave the job running.
  const job = await requestApi('post', '/search', { body: request });
  if (signal.aborted && isJobActive(job)) cancelJob(job.id);
  return { job, submittedAtMs: Date.now() };
}

async function pollJob(
  client: QueryClient,
  progress: SearchProgress,
  signal: AbortSignal,
): Promise<SearchProgress> {
  const path = { id: progress.job.id };
  const job = await requestApi('get', '/search/{id}', { path, signal });
  const latest = getProgress(client, job.id) ?? progress;
  // A poll may move the status back, as when a job returns to the queue, but not past a socket
  // event that arrived while it was in flight.
  const isStale = latest !== progress && !isJobAhead(job, latest.job);
  return isStale ? latest : { ...latest, job };
}

/**
 * A search times out only when a poll after the deadline brings no result. A result that came
 * while the app was offline or in the background is therefore still shown.
 */
export function hasTimedOut({ data, dataUpdatedAt, errorUpdatedAt }: SearchQueryState): boolean {
  if (!data || !isJobActive(data.job)) return false;
  return Math.max(dataUpdatedAt, errorUpdatedAt) >= data.submittedAtMs + SEARCH_TIMEOUT_MS;
}

/** Whether a result may still come. A failed poll ends the search only if the job is gone. */
export function isSearchPending(state: SearchQueryState): boolean {
  const { data, error } = state;
  if (!data) return error === null;
  const isJobGone = error instanceof ApiError && error.status === 404;
  return isJobActive(data.job) && !isJobGone && !hasTimedOut(state);
}

/** Polling pauses offline and in the background, and resumes with an immediate poll. */
export function createSearchQuery(request: SearchRequest) {
  return queryOptions({
    queryKey: getQueryKey(request.id),
    queryFn: ({ client, signal }) => {
      const progress = getProgress(client, request.id);
      return progress ? pollJob(client, progress, signal) : submitJob(request, signal);
    },
    enabled: (query) => isSearchPending(query.state),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Stores a job from the socket, unless a poll has already brought a later status. */
export function applyJobEvent(client: QueryClient, job: SearchJob): void {
  const progress = getProgress(client, job.id);
  if (progress && isJobAhead(job, progress.job)) {
    client.setQueryData(getQueryKey(job.id), { ...progress, job });
  }
}

/** Frees the server's worker, unless the job is known to have ended. */
export function cancelSearch(client: QueryClient, jobId: string): void {
  const progress = getProgress(client, jobId);
  if (!progress || isJobActive(progress.job)) cancelJob(jobId);
}
