import type { LocationAdapter } from '../../platform/adapters';
import { checkLocationAccess, FIX_TIMEOUT_MS, type LocationResult } from './locationAccess';

/**
 * Reports each position, or why there is none, until the returned function is called.
 *
 * It never prompts for permission. After `noFix` it keeps watching, since the signal may return.
 */
export function trackPosition(
  location: LocationAdapter,
  onResult: (result: LocationResult) => void,
): () => void {
  let isStopped = false;
  const firstFixTimer = setTimeout(() => reportResult({ problem: 'noFix' }), FIX_TIMEOUT_MS);

  function reportResult(result: LocationResult) {
    clearTimeout(firstFixTimer);
    if (!isStopped) onResult(result);
  }

  async function startWatching(): Promise<(() => void) | void> {
    const problem = await checkLocationAccess(location, { canPrompt: false });
    if (problem) return reportResult({ problem });
    if (isStopped) return;
    return location.watchPosition(
      (position) => reportResult({ position }),
      () => reportResult({ problem: 'noFix' }),
    );
  }

  const subscription = startWatching().catch(() => reportResult({ problem: 'noFix' }));

  return function stopTracking() {
    isStopped = true;
    clearTimeout(firstFixTimer);
    void subscription.then((stopWatching) => stopWatching?.());
  };
}
