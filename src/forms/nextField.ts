import type { FieldValues, Path, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Input props that make the return key move to the field `name` with the keyboard still open. */
export function createNextFieldProps<Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  name: Path<Values>,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
