import { useQuery } from '@tanstack/react-query';

import { requestApi } from '../services/api/client';
import type { ApiSchemas } from '../services/api/types';

export type ExampleRoute = ApiSchemas['ExampleRoute'];

/** The examples change only with a server release, so one load lasts until the app closes. */
export function useExamples() {
  return useQuery({
    queryKey: ['examples'],
    queryFn: ({ signal }) => requestApi('get', '/examples', { signal }),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
