import { useEffect, useState } from 'react';

import { useIsAppActive } from './useIsAppActive';

/** Turns true at the wall-clock time `timeMs`, also if that falls while the app is suspended. */
export function useHasTimePassed(timeMs: number | null): boolean {
  const [passedTimeMs, setPassedTimeMs] = useState<number>();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (timeMs === null || !isAppActive) return undefined;
    const timer = setTimeout(() => setPassedTimeMs(timeMs), timeMs - Date.now());
    return () => clearTimeout(timer);
  }, [timeMs, isAppActive]);

  return passedTimeMs === timeMs;
}
