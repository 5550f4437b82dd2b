import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppConfig } from '../platform/PlatformContext';
import { probeTileSource } from '../services/map/tileProbe';

const PROBE_INTERVAL_MS = 20_000;

export interface TileAvailability {
  hasFailed: boolean;
  /** Grows when tiles return. MapLibre does not retry every failure, so the map must reload. */
  recoveryCount: number;
}

/** Whether the tile source answers. After a failure it keeps checking. */
export function useTileAvailability(): TileAvailability {
  const { source } = useAppConfig().map;
  const { data: isAvailable } = useQuery({
    queryKey: ['tileProbe', source.tileUrl],
    queryFn: () => probeTileSource(source),
    staleTime: PROBE_INTERVAL_MS,
    refetchInterval: ({ state }) => state.data === false && PROBE_INTERVAL_MS,
  });

  const hasFailed = isAvailable === false;
  const [availability, setAvailability] = useState({ hasFailed, recoveryCount: 0 });
  if (hasFailed !== availability.hasFailed) {
    setAvailability({ hasFailed, recoveryCount: availability.recoveryCount + (hasFailed ? 0 : 1) });
  }
  return availability;
}
