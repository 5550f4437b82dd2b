import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/**
 * Returns the whole seconds left until `deadlineMs`, a Unix time. It reads the clock on each tick,
 * so it is right again after the app was suspended. Remount the caller for a new deadline.
 */
export function useCountdown(deadlineMs: number): number {
  const [remainingS, setRemainingS] = useState(() => getRemainingSeconds(deadlineMs));
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingS(getRemainingSeconds(deadlineMs)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  return remainingS;
}

function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}
