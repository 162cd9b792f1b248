import { useEffect, useMemo, useState } from 'preact/hooks';

/** Returns the server's time in epoch milliseconds, each second. A TV's own clock is often wrong. */
export function useServerClock(serverTime: string): number {
  const offsetMs = useMemo(() => Date.parse(serverTime) - Date.now(), [serverTime]);
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setTickCount((count) => count + 1), 1_000);
    return () => clearInterval(timer);
  }, []);

  return Date.now() + offsetMs;
}
