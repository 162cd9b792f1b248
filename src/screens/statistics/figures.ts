import type { DayStatistics } from '../../api/statistics';

type HourCount = DayStatistics['joinCountByHour'][number];

export function roundToMinutes(seconds: number): number {
  return Math.round(seconds / 60);
}

/** Returns "17 min", or a dash for a day on which nobody was served. */
export function formatWait(seconds: number | null): string {
  return seconds === null ? '—' : `${roundToMinutes(seconds)} min`;
}

/** Returns "+6" or "−3". */
export function formatDifference(difference: number): string {
  return `${difference < 0 ? '−' : '+'}${Math.abs(difference)}`;
}

/** Returns the earliest of the busiest hours. */
export function findPeakHour(hours: HourCount[]): HourCount | undefined {
  const maxCount = Math.max(...hours.map(({ joinCount }) => joinCount));
  return hours.find(({ joinCount }) => joinCount === maxCount);
}
