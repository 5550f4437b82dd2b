import { useMemo } from 'react';

import type { MapViewProps } from '../platform/map';
import { useAppConfig } from '../platform/PlatformContext';
import { mapImages } from '../services/map/mapImages';
import { createMapStyle } from '../services/map/mapStyle';
import { useSettingsStore } from '../stores/settingsStore';
import { useTheme } from '../theme';

/** Returns the style and images for the current theme and language, and a key that names them. */
export function useMapAppearance(): Pick<MapViewProps, 'mapStyle' | 'images'> & {
  styleKey: string;
} {
  const { source } = useAppConfig().map;
  const { scheme } = useTheme();
  const language = useSettingsStore((state) => state.language);
  return useMemo(
    () => ({
      mapStyle: createMapStyle(source, scheme, language),
      images: mapImages[scheme],
      styleKey: `${scheme}-${language}`,
    }),
    [source, scheme, language],
  );
}
