import { useSearchDraftStore } from '../../stores/searchDraftStore';
import { createUuid } from '../createUuid';
import type { SearchRequest } from './searchJob';

/** Returns a request for the current draft under a new job id. The place name is not sent. */
export function createSearchRequest(): SearchRequest {
  const { start, motifId, customPoints, targetKm, mode } = useSearchDraftStore.getState();
  if (start === null) throw new Error('the search draft has no start');
  return {
    id: createUuid(),
    start: { lat: start.lat, lon: start.lon },
    motifId,
    customPoints: motifId === 'custom' ? customPoints : null,
    targetKm,
    mode,
  };
}
