import { useEffect, useState } from 'react';

/** Returns the time until `epochMs`, updated every second. */
export function useRemainingMs(epochMs: number): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const interval = setInterval(() => setTickCount((tickCount) => tickCount + 1), 1000);
    return () => clearInterval(interval);
  }, []);
  return Math.max(0, epochMs - Date.now());
}
