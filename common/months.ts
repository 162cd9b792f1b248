/** Calendar months as "YYYY-MM", and calendar dates as "YYYY-MM-DD". */

import { DateTime } from 'luxon';

import { formatDateTitle } from './format';

export function getMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

/** Returns the same day `monthCount` months later, clamped to that month's last day. */
export function addMonths(isoDate: string, monthCount: number): string {
  return DateTime.fromISO(isoDate, { zone: 'utc' }).plus({ months: monthCount }).toISODate() ?? '';
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(addMonths(`${month}-01`, monthCount));
}

/** Returns "Janeiro de 2027". */
export function formatMonth(month: string, locale: string): string {
  return formatDateTitle(`${month}-01`, locale, 'month');
}
