import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { translateErrorCode } from '../i18n';
import { toApiError } from './errors';

/** The user's message for whatever a request, query or mutation failed with. */
export function getErrorMessage(error: unknown): string {
  return translateErrorCode(toApiError(error).code);
}

/** Puts each field's error beside that field, and any other error in `formState.errors.root`. */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(toApiError(error).fieldErrors).filter(
    ([name]) => form.getValues(name as Path<Values>) !== undefined,
  );
  for (const [name, code] of fieldErrors) {
    form.setError(name as Path<Values>, { type: code, message: translateErrorCode(code) });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
