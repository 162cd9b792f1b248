import { DateTime } from 'luxon';
import type { DateTimePickerProps } from '../types';

// The native pickers work in the device's time zone, so both directions convert in that zone.

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function parsePickerDates({
  value,
  minimumDate,
  maximumDate,
}: Pick<DateTimePickerProps, 'value' | 'minimumDate' | 'maximumDate'>): PickerDates {
  const minimum = minimumDate ? DateTime.fromISO(minimumDate) : undefined;
  const maximum = maximumDate ? DateTime.fromISO(maximumDate).endOf('day') : undefined;
  // iOS shows an out-of-range value at the nearest limit without reporting a change.
  const timestamp = Math.min(
    Math.max(DateTime.fromISO(value).toMillis(), minimum?.toMillis() ?? -Infinity),
    maximum?.toMillis() ?? Infinity,
  );
  return {
    value: new Date(timestamp),
    minimumDate: minimum?.toJSDate(),
    maximumDate: maximum?.toJSDate(),
  };
}

export function formatPickerValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return DateTime.fromJSDate(date).toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
