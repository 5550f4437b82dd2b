import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './apiError';

const MAX_RETRY_COUNT = 2;

/** A missing response or a server error may pass; a refusal (4xx or Retry-After) will not yet. */
function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  if (!(error instanceof ApiError) || error.retryAfterS !== null) return false;
  return (error.status === null || error.status >= 500) && failureCount < MAX_RETRY_COUNT;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: shouldRetryQuery },
    // By default an offline mutation waits and runs later, long after the user has moved on.
    mutations: { networkMode: 'always' },
  },
});
