import type { DayStatistics } from '../../api/statistics';

type HourCount = DayStatistics['joinCountByHour'][number];

const HOURS_PER_DAY = 24;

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

/** Adds empty hours on both sides of consecutive `hours` until there are `minHourCount`. */
export function padHours(hours: HourCount[], minHourCount: number): HourCount[] {
  const [first] = hours;
  if (!first || hours.length >= minHourCount) {
    return hours;
  }
  const leadingCount = Math.floor((minHourCount - hours.length) / 2);
  return Array.from({ length: minHourCount }, (_, index) => {
    const offset = index - leadingCount;
    const hour = (first.hour + offset + HOURS_PER_DAY) % HOURS_PER_DAY;
    return hours[offset] ?? { hour, joinCount: 0 };
  });
}

/** Returns the earliest of the busiest hours. */
export function findPeakHour(hours: HourCount[]): HourCount | undefined {
  const maxCount = Math.max(...hours.map(({ joinCount }) => joinCount));
  return hours.find(({ joinCount }) => joinCount === maxCount);
}
