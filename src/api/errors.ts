import { isAxiosError } from 'axios';

import type { Schemas } from '../../common/api/types';

type ErrorBody = Schemas['ErrorResponse'];

/** A failed request, as plain data that can be stored. The user sees a translation of `code`. */
export interface ApiError {
  /** Null when no response arrived. */
  status: number | null;
  code: string;
  /** The first error code of each invalid field, keyed by the field's path. */
  fieldErrors: Record<string, string>;
}

export function createLocalError(code: string): ApiError {
  return { status: null, code, fieldErrors: {} };
}

export const NETWORK_ERROR = createLocalError('network_error');

/** Accepts whatever a request, a query's `error` or a mutation's `unwrap()` produced. */
export function toApiError(error: unknown): ApiError {
  if (typeof error === 'object' && error !== null && 'fieldErrors' in error) {
    return error as ApiError;
  }
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return createLocalError('unknown');
  }
  if (!error.response) {
    return NETWORK_ERROR;
  }
  const { status, data } = error.response;
  // A proxy's error page has no `errors`.
  const errors = data?.errors ?? [];
  const fieldErrors: Record<string, string> = {};
  for (const { attr, code } of errors) {
    if (attr && attr !== 'nonFieldErrors') {
      fieldErrors[attr] ??= code;
    }
  }
  const code = isServerFailure(status) ? 'server_error' : (errors[0]?.code ?? 'unknown');
  return { status, code: status === 429 ? 'throttled' : code, fieldErrors };
}

export function isServerFailure(status: number | null): boolean {
  return status !== null && status >= 500;
}

/** True when the server may have committed the write although the request failed. */
export function isOutcomeUnknown(error: ApiError): boolean {
  return error.code === NETWORK_ERROR.code || isServerFailure(error.status);
}
