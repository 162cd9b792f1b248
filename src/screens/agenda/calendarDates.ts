/** Calendar dates as "YYYY-MM-DD", which belong to no time zone. Weeks start on Monday. */

import { DateTime } from 'luxon';

const parseDate = (isoDate: string) => DateTime.fromISO(isoDate, { zone: 'utc' });

export function addDays(isoDate: string, dayCount: number): string {
  return parseDate(isoDate).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

export function getWeekRange(isoDate: string): { startDate: string; endDate: string } {
  const startDate = addDays(isoDate, 1 - parseDate(isoDate).weekday);
  return { startDate, endDate: addDays(startDate, 6) };
}

/** The route for `date`. With no date in its parameters, the Agenda follows today past midnight. */
export function buildAgendaRoute(date: string, today: string) {
  return { screen: 'Agenda', params: { date: date === today ? undefined : date } } as const;
}
