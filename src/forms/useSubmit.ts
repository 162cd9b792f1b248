import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { setFormErrors } from '../api/formErrors';

/**
 * Returns a handler that validates `form` and calls `submitValues`. A rejection is shown beside its
 * field or in `formState.errors.root`. Calls during a submit, as from the return key, are ignored.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const isSubmitting = useRef(false);
  return async () => {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    await form.handleSubmit((values) =>
      submitValues(values).catch((error) => setFormErrors(form, error)),
    )();
    isSubmitting.current = false;
  };
}
