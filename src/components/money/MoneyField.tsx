import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '../FormTextField';

/** A form field for an amount. Fill it with `formatAmount`, and read it with `amountSchema`. */
export function MoneyField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  return (
    <FormTextField
      prefix="R$"
      placeholder="0,00"
      inputMode="decimal"
      autoComplete="off"
      {...props}
    />
  );
}
