import type { ApiError } from '../api/client';
import { commonMessages } from './commonMessages';

/** Returns the customer's sentence for `error`: from `messagesByCode`, or else by HTTP status. */
export function describeError(
  error: ApiError,
  messagesByCode: Record<string, string> = {},
): string {
  const messagesByStatus: Record<number, string> = {
    0: commonMessages.networkError,
    402: commonMessages.unavailableText,
    429: commonMessages.throttledError,
  };
  return (
    messagesByCode[error.code ?? ''] ?? messagesByStatus[error.status] ?? commonMessages.failureText
  );
}
