import { useQuery } from '@tanstack/react-query';

import type { MapCamera, ViewSize } from '../geometry/camera';
import { useAdapters, useAppConfig } from '../platform/PlatformContext';
import { createMapStyle } from '../services/map/mapStyle';
import { withTimeout } from '../services/withTimeout';
import { useTheme } from '../theme';

const SNAPSHOT_TIMEOUT_MS = 30_000;

/**
 * Returns the URI of an unlabelled map image that lines up with `camera` when shown at `size`, or
 * undefined while it loads and if it fails.
 */
export function useMapSnapshot(camera: MapCamera, size: ViewSize): string | undefined {
  const { map } = useAdapters();
  const { source } = useAppConfig().map;
  const { scheme } = useTheme();

  const { data: imageUri } = useQuery({
    queryKey: ['mapSnapshot', scheme, camera, size],
    queryFn() {
      // Twice the size at the next zoom level covers the same area, from tiles with minor streets.
      const snapshot = map.createSnapshot({
        mapStyle: createMapStyle(source, scheme, null),
        camera: { ...camera, zoom: camera.zoom + 1 },
        width: size.width * 2,
        height: size.height * 2,
      });
      return withTimeout(snapshot, SNAPSHOT_TIMEOUT_MS);
    },
    staleTime: Infinity,
  });
  return imageUri;
}
