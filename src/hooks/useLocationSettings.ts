import { useAdapters } from '../platform/PlatformContext';
import { isPermissionProblem, type LocationProblem } from '../services/location/locationAccess';

/** Returns the function that opens the app's system settings, if they can resolve `problem`. */
export function useLocationSettings(problem: LocationProblem): (() => void) | undefined {
  const { location } = useAdapters();
  return isPermissionProblem(problem) ? () => void location.openSettings() : undefined;
}
