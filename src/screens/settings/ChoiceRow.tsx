import { useState } from 'react';

import { ChoiceSheet, Row, type ChoiceGroupProps, type RowProps } from '../../components';

/** A row that shows the chosen option as its hint, and opens the options in a sheet. */
export function ChoiceRow<Value>({
  icon,
  tone,
  ...choiceProps
}: ChoiceGroupProps<Value> & Pick<RowProps, 'icon' | 'tone'>) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = choiceProps;
  return (
    <>
      <Row
        icon={icon}
        tone={tone}
        label={label}
        hint={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
