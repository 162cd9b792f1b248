import { getIsoDate } from '../../common/format';
import { selectBoard } from '../api/board';
import { useIsOffline, useServerClock } from '../features/connection';
import { useAppSelector } from '../store';
import { useAccount } from './useAccount';

/** The business day as `YYYY-MM-DD`. Offline it is the local date: the cached day may be old. */
export function useDayKey(): string {
  const serverDayKey = useAppSelector((state) => selectBoard(state)?.dayKey);
  const { timeZone } = useAccount();
  const isOffline = useIsOffline();
  const getServerTime = useServerClock();
  return serverDayKey && !isOffline ? serverDayKey : getIsoDate(getServerTime(), timeZone);
}
