import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { DevicePosition } from '../platform/adapters';
import { useAdapters } from '../platform/PlatformContext';
import {
  checkLocationAccess,
  type LocationProblem,
  type LocationResult,
} from '../services/location/locationAccess';
import { trackPosition } from '../services/location/positionTracking';
import { useIsAppActive } from './useIsAppActive';

export interface FollowMode {
  isFollowing: boolean;
  /** Held only in this hook's state: never stored or sent. */
  position: DevicePosition | null;
  problem: LocationProblem | null;
  /** Asks for permission if needed. While following, it tries again. */
  startFollowing: () => void;
  stopFollowing: () => void;
}

/** The live position, watched only while the screen is focused and the app is in the foreground. */
export function useFollowMode(): FollowMode {
  const { location, keepAwake } = useAdapters();
  const [isFollowing, setIsFollowing] = useState(false);
  const [isPrompting, setIsPrompting] = useState(false);
  const [result, setResult] = useState<LocationResult | null>(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isActive = isFollowing && isFocused && isAppActive;

  useEffect(() => {
    if (!isActive) return;
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [isActive, keepAwake]);

  // Each start checks the permission anew, so a change in the system's settings applies on return.
  useEffect(() => {
    if (!isActive || isPrompting) return;
    const stopTracking = trackPosition(location, setResult);
    return () => {
      stopTracking();
      setResult(null);
    };
  }, [isActive, isPrompting, location]);

  function startFollowing() {
    setIsFollowing(true);
    setIsPrompting(true);
    // `trackPosition` reports the outcome, whether the prompt succeeds or fails.
    const finishPrompt = () => setIsPrompting(false);
    checkLocationAccess(location, { canPrompt: true }).then(finishPrompt, finishPrompt);
  }

  return {
    isFollowing,
    position: result?.position ?? null,
    problem: result?.problem ?? null,
    startFollowing,
    stopFollowing: () => setIsFollowing(false),
  };
}
