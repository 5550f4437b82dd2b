import type { DevicePosition, LocationAdapter } from '../../platform/adapters';
import { withTimeout } from '../withTimeout';

export const FIX_TIMEOUT_MS = 15_000;

/** Why there is no position. `blocked` is a denial that only the system's settings can reverse. */
export type LocationProblem = 'denied' | 'blocked' | 'servicesOff' | 'noFix';

export type LocationResult =
  { position: DevicePosition; problem?: never } | { position?: never; problem: LocationProblem };

export function isPermissionProblem(problem: LocationProblem): boolean {
  return problem === 'denied' || problem === 'blocked';
}

/** Returns what prevents access, or null. Shows the system's prompt only if `canPrompt` is true. */
export async function checkLocationAccess(
  location: LocationAdapter,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationProblem | null> {
  // Services come first: while they are off, iOS reports the permission as denied.
  if (!(await location.hasServicesEnabled())) return 'servicesOff';
  const permission = await (canPrompt ? location.requestPermission() : location.getPermission());
  if (permission === 'granted') return null;
  return permission === 'blocked' ? 'blocked' : 'denied';
}

/** Asks for permission if needed, then waits up to `FIX_TIMEOUT_MS` for one position. */
export async function locateDevice(location: LocationAdapter): Promise<LocationResult> {
  try {
    const problem = await checkLocationAccess(location, { canPrompt: true });
    if (problem) return { problem };
    return { position: await withTimeout(location.getCurrentPosition(), FIX_TIMEOUT_MS) };
  } catch {
    return { problem: 'noFix' };
  }
}
