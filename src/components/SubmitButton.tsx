import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  onPress(): void;
}

/** A form's main button, under the error that belongs to no field. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  label,
  onPress,
}: SubmitButtonProps<Values, Output>) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <Notice message={errors.root?.message} />
      <Button label={label} size="large" isLoading={isSubmitting} onPress={() => onPress()} />
    </>
  );
}
