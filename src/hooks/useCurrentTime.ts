import { useEffect, useState } from 'react';

/** Returns `Date.now()`, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return timeMs;
}
