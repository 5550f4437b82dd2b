import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { Coordinate } from '../geometry/coordinates';
import { requestApi } from '../services/api/client';
import type { ApiSchemas } from '../services/api/types';
import { useSettingsStore } from '../stores/settingsStore';

export type Place = ApiSchemas['Place'];

export const MAX_QUERY_LENGTH = 100;
const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 250;

export interface PlaceSearch {
  /** While `searching`, `places` still holds the previous results. */
  status: 'idle' | 'searching' | 'done' | 'failed';
  places: Place[];
  retry: () => void;
}

/** Ranking needs only the area, so the server gets the map's centre to about a kilometre. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Searches as the user types. Each text has its own query key, so a late reply changes nothing. */
export function usePlaceSearch(text: string, mapCenter: Coordinate | null): PlaceSearch {
  const language = useSettingsStore((state) => state.language);
  const trimmedText = text.trim();
  const [debouncedText] = useDebounce(trimmedText, DEBOUNCE_MS);
  const isIdle = trimmedText.length < MIN_QUERY_LENGTH;
  const isEnabled = !isIdle && debouncedText.length >= MIN_QUERY_LENGTH;
  const query = {
    q: debouncedText,
    language,
    ...(mapCenter && { lon: roundDegrees(mapCenter[0]), lat: roundDegrees(mapCenter[1]) }),
  };

  const { data, isError, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places', query],
    queryFn: ({ signal }) => requestApi('get', '/places', { query, signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: false,
  });

  function getStatus(): PlaceSearch['status'] {
    if (isIdle) return 'idle';
    if (trimmedText !== debouncedText || isFetching) return 'searching';
    if (isError) return 'failed';
    return data === undefined || isPlaceholderData ? 'searching' : 'done';
  }

  return {
    status: getStatus(),
    places: isEnabled ? (data ?? []) : [],
    retry: () => void refetch(),
  };
}
