import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatIsoDate } from '../../common/format';
import { useAdapters, type DateTimePickerProps } from '../adapters';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'> {
  onChange(value: string): void;
}

/** `value` is `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export function DateTimeField({
  label,
  hint,
  error,
  onChange,
  ...pickerProps
}: DateTimeFieldProps) {
  const { i18n } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;
  const valueLabel = mode === 'date' ? formatIsoDate(value, i18n.language, 'medium') : value;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon={mode === 'date' ? Calendar : Clock}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
