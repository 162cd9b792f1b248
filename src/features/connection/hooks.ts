import { useEffect, useReducer } from 'react';

import { useAppSelector } from '../../store';
import { selectClockOffsetMs, selectIsOffline } from './connectionSlice';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

/** Returns a function that reads the server's clock, in epoch milliseconds. */
export function useServerClock(): () => number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  return () => Date.now() + clockOffsetMs;
}

/** The server's time in epoch milliseconds. The caller re-renders every `intervalMs`. */
export function useServerNow(intervalMs = 30_000): number {
  const getServerTime = useServerClock();
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getServerTime();
}
