import { z } from 'zod';

import type { Business } from '../../../api/business';
import { i18n } from '../../../i18n';

type OpeningHours = Business['openingHours'];

/** In display order. Weekday 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const shiftSchema = z.object({
  weekdays: z.array(z.number()),
  open: z.string(),
  close: z.string(),
  hasLunch: z.boolean(),
  lunchStart: z.string(),
  lunchEnd: z.string(),
});

/** The `HH:mm` times that several weekdays share. */
export type Shift = z.infer<typeof shiftSchema>;

const DEFAULT_TIMES = {
  open: '09:00',
  close: '18:00',
  hasLunch: false,
  lunchStart: '12:00',
  lunchEnd: '13:00',
};

export function sortWeekdays(weekdays: number[]): number[] {
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}

export function getClosedWeekdays(shifts: Shift[]): number[] {
  return WEEKDAYS.filter((weekday) => !shifts.some((shift) => shift.weekdays.includes(weekday)));
}

/** The first shift covers Monday to Friday, and a later one the first closed day. */
export function createNextShift(shifts: Shift[]): Shift {
  const weekdays = getClosedWeekdays(shifts).slice(0, shifts.length === 0 ? 5 : 1);
  return { ...DEFAULT_TIMES, weekdays };
}

export function isOvernight({ open, close }: Shift): boolean {
  return close <= open;
}

export function groupIntoShifts(openingHours: OpeningHours): Shift[] {
  const shiftsByTimes = new Map<string, Shift>();
  for (const weekday of WEEKDAYS) {
    const hours = openingHours.find((candidate) => candidate.weekday === weekday);
    if (hours) {
      const { open, close, lunchStart, lunchEnd } = hours;
      const lunch = lunchStart && lunchEnd ? { hasLunch: true, lunchStart, lunchEnd } : {};
      const times = { ...DEFAULT_TIMES, open, close, ...lunch };
      const key = JSON.stringify(times);
      const weekdays = [...(shiftsByTimes.get(key)?.weekdays ?? []), weekday];
      shiftsByTimes.set(key, { ...times, weekdays });
    }
  }
  return [...shiftsByTimes.values()];
}

export function expandShifts(shifts: Shift[]): OpeningHours {
  return shifts.flatMap(({ weekdays, open, close, hasLunch, lunchStart, lunchEnd }) =>
    weekdays.map((weekday) => ({
      weekday,
      open,
      close,
      lunchStart: hasLunch ? lunchStart : null,
      lunchEnd: hasLunch ? lunchEnd : null,
    })),
  );
}

/** A key that sorts times in the order in which they occur after the shift opens. */
function getShiftTimeKey({ open }: Shift, time: string): string {
  return `${time <= open ? 1 : 0} ${time}`;
}

function findErrors(shift: Shift, shifts: Shift[]): Partial<Record<keyof Shift, string>> {
  const errors: Partial<Record<keyof Shift, string>> = {};
  if (shift.weekdays.length === 0) {
    errors.weekdays = i18n.t('hours.errors.noWeekday');
  }

  const lunchStart = getShiftTimeKey(shift, shift.lunchStart);
  const lunchEnd = getShiftTimeKey(shift, shift.lunchEnd);
  const close = getShiftTimeKey(shift, shift.close);
  const limits = { open: shift.open, close: shift.close, lunchStart: shift.lunchStart };
  if (shift.hasLunch && lunchStart >= close) {
    errors.lunchStart = i18n.t('hours.errors.lunchStart', limits);
  } else if (shift.hasLunch && (lunchEnd <= lunchStart || lunchEnd >= close)) {
    errors.lunchEnd = i18n.t('hours.errors.lunchEnd', limits);
  }

  const overlappedShift = shifts.find(
    (other) =>
      isOvernight(shift) &&
      other.open < shift.close &&
      shift.weekdays.some((weekday) => other.weekdays.includes((weekday + 1) % 7)),
  );
  if (overlappedShift) {
    errors.close = i18n.t('hours.errors.overlap', { open: overlappedShift.open });
  }
  return errors;
}

export const hoursFormSchema = z
  .object({ shifts: z.array(shiftSchema) })
  .superRefine(({ shifts }, context) =>
    shifts.forEach((shift, index) => {
      for (const [fieldName, message] of Object.entries(findErrors(shift, shifts))) {
        context.addIssue({ code: 'custom', path: ['shifts', index, fieldName], message });
      }
    }),
  );
