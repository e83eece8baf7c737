import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 30_000;

/** The current time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
