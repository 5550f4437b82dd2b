import { useMemo, useRef, useState } from 'react';

import {
  getFocusCoordinate,
  MAX_ZOOM,
  MIN_ZOOM,
  unprojectFromScreen,
  zoomCamera,
  type MapCamera,
  type ScreenPoint,
  type Viewport,
} from '../geometry/camera';
import type { Coordinate } from '../geometry/coordinates';
import type { CameraMove } from '../platform/map';
import { durationsMs } from '../theme';
import { useReduceMotion } from './useReduceMotion';

/** Returns the camera that a screen asks for, given the part of the map that controls leave free. */
export type CameraFraming = (viewport: Viewport) => MapCamera;

export interface MapCameraController {
  /** Null until the viewport is measured. */
  cameraMove: CameraMove | null;
  /** Whether the user has panned or zoomed since the last `recenter`. */
  isAdjusted: boolean;
  setViewport: (viewport: Viewport) => void;
  /** Records where the map came to rest. */
  setIdleCamera: (camera: MapCamera) => void;
  /** Returns the coordinate in the middle of the free part of the map. */
  getFocus: () => Coordinate | null;
  /** Leaves the camera where it is, whatever the framing does, until `recenter`. */
  detach: () => void;
  recenter: () => void;
  /** Makes `cameraMove` the view that the user panned to, for a map that reloads. */
  restoreView: () => void;
  zoomBy: (zoomDelta: number) => void;
  panBy: (offset: ScreenPoint) => void;
}

/**
 * Moves the camera whenever `framing` (which must be memoised) or the viewport changes, until a
 * gesture detaches it. The zoom buttons do not detach it, so they work while following a position.
 */
export function useMapCamera(framing: CameraFraming): MapCameraController {
  const isMotionReduced = useReduceMotion();
  const durationMs = isMotionReduced ? 0 : durationsMs.camera;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  // An object, so that each `recenter` yields a new move even if the values are unchanged.
  const [adjustment, setAdjustment] = useState({ zoomDelta: 0 });
  const [detachedMove, setDetachedMove] = useState<CameraMove | null>(null);
  const idleCameraRef = useRef<MapCamera | null>(null);

  const framedMove = useMemo(() => {
    if (viewport === null) return null;
    return { camera: zoomCamera(framing(viewport), adjustment.zoomDelta, viewport), durationMs };
  }, [framing, viewport, adjustment, durationMs]);
  const cameraMove = detachedMove ?? framedMove;
  const getCamera = () => idleCameraRef.current ?? cameraMove?.camera;

  function zoomBy(zoomDelta: number) {
    const camera = detachedMove ? getCamera() : framedMove?.camera;
    if (!camera || !viewport) return;
    if (detachedMove) {
      setDetachedMove({ camera: zoomCamera(camera, zoomDelta, viewport), durationMs });
    } else if (zoomDelta > 0 ? camera.zoom < MAX_ZOOM : camera.zoom > MIN_ZOOM) {
      setAdjustment({ zoomDelta: adjustment.zoomDelta + zoomDelta });
    }
  }

  return {
    cameraMove,
    isAdjusted: detachedMove !== null || adjustment.zoomDelta !== 0,
    setViewport,
    setIdleCamera(camera) {
      idleCameraRef.current = camera;
    },
    getFocus() {
      const camera = getCamera();
      return camera && viewport ? getFocusCoordinate(camera, viewport) : null;
    },
    detach: () => setDetachedMove(cameraMove),
    recenter() {
      setDetachedMove(null);
      setAdjustment({ zoomDelta: 0 });
    },
    restoreView() {
      const camera = getCamera();
      if (detachedMove && camera) setDetachedMove({ camera, durationMs: 0 });
    },
    zoomBy,
    panBy(offset) {
      const camera = getCamera();
      if (!camera) return;
      const center = unprojectFromScreen(offset, camera);
      setDetachedMove({ camera: { ...camera, center }, durationMs });
    },
  };
}
