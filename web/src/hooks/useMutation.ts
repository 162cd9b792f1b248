import { useRef, useState } from 'preact/hooks';
import { v4 as createUuid } from 'uuid';
import { type ApiError, requireApiError } from '../api/client';

export interface Mutation<Input> {
  /** Sends `input`. A failure is reported in `error`, and a call while pending is ignored. */
  mutate(input: Input): Promise<void>;
  isPending: boolean;
  error?: ApiError;
}

/**
 * Runs a write. A retry with the same input gets the same idempotency key, so a request whose
 * response was lost takes effect once.
 */
export function useMutation<Input = void>(
  sendInput: (input: Input, idempotencyKey: string) => Promise<unknown>,
): Mutation<Input> {
  const [state, setState] = useState<{ isPending: boolean; error?: ApiError }>({
    isPending: false,
  });
  const isInFlight = useRef(false);
  const failedAttempt = useRef<{ inputJson: string; idempotencyKey: string }>();

  async function mutate(input: Input): Promise<void> {
    if (isInFlight.current) {
      return;
    }
    const inputJson = JSON.stringify([input]);
    const previous = failedAttempt.current;
    const idempotencyKey =
      previous?.inputJson === inputJson ? previous.idempotencyKey : createUuid();
    isInFlight.current = true;
    setState({ isPending: true });
    try {
      await sendInput(input, idempotencyKey);
      failedAttempt.current = undefined;
      setState({ isPending: false });
    } catch (caught) {
      failedAttempt.current = { inputJson, idempotencyKey };
      setState({ isPending: false, error: requireApiError(caught) });
    } finally {
      isInFlight.current = false;
    }
  }

  return { ...state, mutate };
}
