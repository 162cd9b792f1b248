import { getIsoDate } from '../../common/format';
import { boardApi } from '../api/board';
import { useIsOffline, useServerClock } from '../features/connection';
import { useAppSelector } from '../store';
import { useAccount } from './useAccount';

const selectBoard = boardApi.endpoints.getBoard.select();

/** The business day as `YYYY-MM-DD`. Offline it is the local date: the cached day may be old. */
export function useDayKey(): string {
  const serverDayKey = useAppSelector((state) => selectBoard(state).data?.dayKey);
  const timeZone = useAccount().business?.timezone ?? 'UTC';
  const isOffline = useIsOffline();
  const getServerTime = useServerClock();
  return serverDayKey && !isOffline ? serverDayKey : getIsoDate(getServerTime(), timeZone);
}
