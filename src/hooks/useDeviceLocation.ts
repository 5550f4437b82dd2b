import { useMutation } from '@tanstack/react-query';

import type { DevicePosition } from '../platform/adapters';
import { useAdapters } from '../platform/PlatformContext';
import { locateDevice, type LocationProblem } from '../services/location/locationAccess';
import { useHaptics } from './useHaptics';

export interface DeviceLocation {
  isLocating: boolean;
  problem: LocationProblem | undefined;
  locate: (onPosition: (position: DevicePosition) => void) => void;
  /** Clears the problem, and ignores the result of a pending `locate`. */
  reset: () => void;
}

/** One position on request. The permission prompt appears only from `locate`. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useAdapters();
  const playHaptic = useHaptics();
  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: () => locateDevice(location),
    gcTime: 0,
  });

  return {
    isLocating: isPending,
    problem: data?.problem,
    locate: (onPosition) =>
      mutate(undefined, {
        onSuccess: ({ position }) => (position ? onPosition(position) : playHaptic('error')),
      }),
    reset,
  };
}
