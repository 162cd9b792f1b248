import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../types';
import { formatPickerValue, parsePickerDates } from './pickerValue';

/**
 * Opens the system dialog. The library's own component reopens it, and loses the selection,
 * whenever a parent renders with a new callback.
 */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate } = props;
  const handleConfirm = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(date, mode)),
  );
  const handleDismiss = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...parsePickerDates({ value, minimumDate, maximumDate }),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
  }, [mode, value, minimumDate, maximumDate]);

  useEffect(
    () => () => {
      void DateTimePickerAndroid.dismiss(mode);
    },
    [mode],
  );

  return null;
}
