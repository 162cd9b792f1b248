import type { ApiError } from '../api/client';
import { describeError } from '../i18n/describeError';
import { queueMessages } from './messages';

const NAME_MESSAGES: Record<string, string> = {
  required: queueMessages.nameRequired,
  blank: queueMessages.nameRequired,
  max_length: queueMessages.nameTooLong,
};

const PHONE_MESSAGES: Record<string, string> = {
  phone_missing_area_code: queueMessages.phoneAreaCodeMissing,
};

/** Returns the customer's sentence for the server's refusal of a name field, if there is one. */
export function describeNameError(error: ApiError | undefined, fieldName = 'name') {
  const code = error?.getFieldCode(fieldName);
  return code && (NAME_MESSAGES[code] ?? queueMessages.nameInvalid);
}

export function describePhoneError(error: ApiError | undefined) {
  const code = error?.getFieldCode('phone');
  return code && (PHONE_MESSAGES[code] ?? queueMessages.phoneInvalid);
}

/** Returns the customer's sentence for a failed join that no field caused. */
export function describeJoinError(error: ApiError): string {
  const refusals: Record<string, { text: string }> = queueMessages.refusals;
  return refusals[error.code ?? '']?.text ?? describeError(error);
}
