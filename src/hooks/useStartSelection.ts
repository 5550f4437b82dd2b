import { useCallback, useMemo, useState } from 'react';

import { focusCamera, type MapCamera, type Viewport } from '../geometry/camera';
import { wrapLongitude, type Coordinate } from '../geometry/coordinates';
import type { MapOverlay } from '../platform/map';
import { useAppConfig } from '../platform/PlatformContext';
import { createPinOverlay } from '../services/map/pointOverlays';
import { useSearchDraftStore, type SearchStart } from '../stores/searchDraftStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useHaptics } from './useHaptics';
import { useMapCamera, type MapCameraController } from './useMapCamera';

const START_ZOOM = 14;

export interface StartSelection {
  /** The start of the search draft, or else the one remembered from the last session. */
  start: SearchStart | null;
  camera: MapCameraController;
  overlays: MapOverlay[];
  /** Sets the start at a tapped point, leaving the camera where it is. */
  pinStart: (coordinate: Coordinate) => void;
  /** Sets the start and moves the camera to it. */
  showStart: (start: SearchStart) => void;
  /** Puts a remembered start into the search draft. */
  confirmStart: () => void;
}

function createStartCamera({ lat, lon }: SearchStart): MapCamera {
  return { center: [lon, lat], zoom: START_ZOOM, bearing: 0 };
}

/** Home's start pin and camera. Every new start is remembered for the next launch. */
export function useStartSelection(): StartSelection {
  const { defaultCamera } = useAppConfig().map;
  const playHaptic = useHaptics();
  const draftStart = useSearchDraftStore((state) => state.start);
  const setDraftStart = useSearchDraftStore((state) => state.setStart);
  const lastStart = useSettingsStore((state) => state.lastStart);
  const setLastStart = useSettingsStore((state) => state.setLastStart);
  const start = draftStart ?? lastStart;

  const [target, setTarget] = useState(start ? createStartCamera(start) : defaultCamera);
  const camera = useMapCamera(
    useCallback((viewport: Viewport) => focusCamera(target, viewport), [target]),
  );

  function selectStart(newStart: SearchStart) {
    playHaptic('impact');
    setDraftStart(newStart);
    setLastStart(newStart);
  }

  return {
    start,
    camera,
    overlays: useMemo(() => [createPinOverlay(start)], [start]),
    pinStart([lon, lat]) {
      // The map repeats the world, so a tap beyond the antimeridian is out of range.
      selectStart({ lat, lon: wrapLongitude(lon) });
      camera.detach();
    },
    showStart(newStart) {
      selectStart(newStart);
      setTarget(createStartCamera(newStart));
      camera.recenter();
    },
    confirmStart() {
      if (start) setDraftStart(start);
    },
  };
}
