import type { Business } from '../../../api/business';
import { i18n } from '../../../i18n';
import { groupIntoShifts, WEEKDAYS } from './shifts';

export function getWeekdayName(weekday: number, style: 'short' | 'long'): string {
  return i18n.t(`hours.weekdays.${style}`, { returnObjects: true })[weekday] ?? '';
}

/** "Mon–Fri" for three or more consecutive days, otherwise "Mon, Wed". `weekdays` are sorted. */
export function describeWeekdays(weekdays: number[]): string {
  const names = weekdays.map((weekday) => getWeekdayName(weekday, 'short'));
  const isRange = weekdays.length > 2 && WEEKDAYS.join().includes(weekdays.join());
  return isRange ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
}

/** One line for each group of days with the same times. */
export function describeOpeningHours(openingHours: Business['openingHours']): string {
  const lines = groupIntoShifts(openingHours.map((hours) => ({ ...hours, lunchStart: null }))).map(
    ({ weekdays, open, close }) => `${describeWeekdays(weekdays)} · ${open}–${close}`,
  );
  return lines.join('\n') || i18n.t('hours.empty.title');
}
