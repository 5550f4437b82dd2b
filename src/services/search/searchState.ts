import { ApiError } from '../api/apiError';
import type { Alternative, SearchJob, Suggestion } from './searchJob';
import { hasTimedOut, isSearchPending, type SearchQueryState } from './searchQuery';

export type WaitingPhase = 'queued' | 'preparing' | 'searching' | 'searchingOnline' | 'offline';

export type FailureCause =
  Exclude<SearchJob['reason'], 'no_match' | 'too_long_for_online' | null> | 'interrupted';

export type RefusalCause = 'rateLimited' | 'busy';

/** What Results shows. */
export type SearchState =
  | { kind: 'waiting'; phase: WaitingPhase }
  | { kind: 'done'; suggestions: Suggestion[] }
  | { kind: 'empty'; alternatives: Alternative[]; maxDistanceKm: number | null }
  | { kind: 'unsupported' }
  | { kind: 'failed'; cause: FailureCause }
  | { kind: 'refused'; cause: RefusalCause; retryAtMs: number };

function getWaitingPhase(job: SearchJob | undefined): WaitingPhase {
  if (job?.status === 'searching') return job.source === 'online' ? 'searchingOnline' : 'searching';
  return job?.status === 'preparing' ? 'preparing' : 'queued';
}

function getFailureCause({ reason }: SearchJob): FailureCause {
  const isKnown =
    reason === 'timeout' || reason === 'download_failed' || reason === 'download_budget_exhausted';
  return isKnown ? reason : 'internal_error';
}

function getSubmissionFailure({ error, errorUpdatedAt }: SearchQueryState): SearchState {
  if (!(error instanceof ApiError) || error.status === null) {
    return { kind: 'failed', cause: 'interrupted' };
  }
  if (error.status !== 429 && error.status !== 503) {
    return { kind: 'failed', cause: 'internal_error' };
  }
  return {
    kind: 'refused',
    cause: error.status === 429 ? 'rateLimited' : 'busy',
    retryAtMs: errorUpdatedAt + 1000 * (error.retryAfterS ?? 0),
  };
}

export function getSearchState(query: SearchQueryState, isOnline: boolean): SearchState {
  const job = query.data?.job;
  if (isSearchPending(query)) {
    return { kind: 'waiting', phase: isOnline ? getWaitingPhase(job) : 'offline' };
  }
  if (!job) return getSubmissionFailure(query);
  if (hasTimedOut(query)) return { kind: 'failed', cause: 'timeout' };

  switch (job.status) {
    case 'done':
      return { kind: 'done', suggestions: job.suggestions };
    case 'empty':
      return { kind: 'empty', alternatives: job.alternatives, maxDistanceKm: job.maxDistanceKm };
    case 'unsupported':
      return { kind: 'unsupported' };
    case 'failed':
      return { kind: 'failed', cause: getFailureCause(job) };
    default:
      return { kind: 'failed', cause: 'interrupted' };
  }
}
