/** Display formatting for the app and the web pages. Uses only `Intl.DateTimeFormat.format`. */

import { DAY_MS } from './durations';

/** An ISO 8601 string with an offset, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

const DATE_TIME_STYLES = {
  time: { hour: '2-digit', minute: '2-digit' },
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateTimeStyle = keyof typeof DATE_TIME_STYLES;
export type DateStyle = Exclude<DateTimeStyle, 'time'>;

// Constructing a DateTimeFormat costs far more than calling it, and lists format once per row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatInstant(
  instant: Instant,
  timeZone: string,
  locale: string,
  style: DateTimeStyle,
): string {
  const cacheKey = `${timeZone} ${locale} ${style}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, { ...DATE_TIME_STYLES[style], timeZone });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(new Date(instant));
}

/** Returns "HH:mm" on the 24-hour clock, which opening hours use in every language. */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'pt-BR', 'time');
}

/** Returns the date of `instant` in `timeZone`, such as "segunda-feira, 11 de janeiro". */
export function formatDate(
  instant: Instant,
  timeZone: string,
  locale: string,
  style: DateStyle = 'long',
): string {
  return formatInstant(instant, timeZone, locale, style);
}

/** Formats a calendar date given as "YYYY-MM-DD", which belongs to no time zone. */
export function formatIsoDate(isoDate: string, locale: string, style: DateStyle = 'long'): string {
  return formatInstant(`${isoDate}T12:00:00Z`, 'UTC', locale, style);
}

/** Returns the calendar date of `instant` in `timeZone` as "YYYY-MM-DD". */
export function getIsoDate(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'pt-BR', 'numeric').split('/').reverse().join('-');
}

/** Returns the calendar days from `now` to `instant` in `timeZone`: 0 is today, 1 is tomorrow. */
export function getDayOffset(instant: Instant, now: Instant, timeZone: string): number {
  const start = Date.parse(getIsoDate(now, timeZone));
  return (Date.parse(getIsoDate(instant, timeZone)) - start) / DAY_MS;
}

/** Formats a normalized number of 10 or 11 digits as "(11) 91234-5678". Returns other text as is. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{2})(\d{4,5})(\d{4})$/, '($1) $2-$3');
}

interface WaitRange {
  minMinutes: number;
  maxMinutes: number;
}

const LONG_WAIT_MINUTES = 90;

/** A long wait is shown in hours. */
export function isLongWait({ minMinutes }: WaitRange): boolean {
  return minMinutes >= LONG_WAIT_MINUTES;
}

function formatHours(totalMinutes: number): string {
  const minutes = totalMinutes % 60;
  return `${Math.floor(totalMinutes / 60)}h${minutes ? String(minutes).padStart(2, '0') : ''}`;
}

/** Returns "25–35" in minutes, "5" for equal bounds, or "1h40–3h" for a long wait. */
export function formatWaitBounds(range: WaitRange): string {
  const formatBound: (minutes: number) => string = isLongWait(range) ? formatHours : String;
  const { minMinutes, maxMinutes } = range;
  return minMinutes === maxMinutes
    ? formatBound(maxMinutes)
    : `${formatBound(minMinutes)}–${formatBound(maxMinutes)}`;
}

/** Returns a wait estimate with its unit: "25–35 min" or "1h40–3h". */
export function formatWaitRange(range: WaitRange): string {
  return isLongWait(range) ? formatWaitBounds(range) : `${formatWaitBounds(range)} min`;
}

/** Portuguese writes months and weekdays in lower case, which a heading must not start with. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `formatIsoDate` for a heading or a row's label, such as "Sábado, 9 de janeiro". */
export function formatDateTitle(isoDate: string, locale: string, style?: DateStyle): string {
  return capitalize(formatIsoDate(isoDate, locale, style));
}

/** The label of a day in a history. It has the year unless that is the year of `today`. */
export function formatHistoryDate(isoDate: string, today: string, locale: string): string {
  const isCurrentYear = isoDate.slice(0, 4) === today.slice(0, 4);
  return formatDateTitle(isoDate, locale, isCurrentYear ? 'short' : 'shortWithYear');
}

/** Joins the non-empty `details` as "14:00 · Corte". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
