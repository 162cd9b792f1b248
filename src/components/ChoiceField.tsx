import { useState } from 'react';

import type { ChoiceGroupProps } from './choice';
import { ChoiceSheet } from './ChoiceSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** A field that shows the chosen option, and opens the options in a sheet. */
export function ChoiceField<Value>({
  hint,
  error,
  ...choiceProps
}: ChoiceGroupProps<Value> & FieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = choiceProps;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
