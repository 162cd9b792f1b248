import { useEffect, useState } from 'react';

/** Returns the server's time in epoch milliseconds, each second. */
export function useSnapshotClock(serverTime: string): number {
  const [nowMs, setNowMs] = useState(() => Date.parse(serverTime));

  useEffect(() => {
    const offsetMs = Date.parse(serverTime) - Date.now();
    const updateClock = () => setNowMs(Date.now() + offsetMs);
    updateClock();
    const timer = setInterval(updateClock, 1_000);
    return () => clearInterval(timer);
  }, [serverTime]);

  return nowMs;
}
