import { useRef, useState } from 'preact/hooks';
import { v4 as createUuid } from 'uuid';
import { type ApiError, requireApiError } from '../api/client';

interface MutationState<Input> {
  isPending: boolean;
  error?: ApiError;
  /** The input that `error` is about. A form hides a field's error once its value differs. */
  failedInput?: Input;
}

export interface Mutation<Input> extends MutationState<Input> {
  /** Sends `input`. A failure is reported in `error`, and a call while pending is ignored. */
  mutate(input: Input): Promise<void>;
}

/**
 * Runs a write. A retry with the same input gets the same idempotency key, so a request whose
 * response was lost takes effect once.
 */
export function useMutation<Input = void>(
  sendInput: (input: Input, idempotencyKey: string) => Promise<unknown>,
): Mutation<Input> {
  const [state, setState] = useState<MutationState<Input>>({ isPending: false });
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
      setState({ isPending: false, error: requireApiError(caught), failedInput: input });
    } finally {
      isInFlight.current = false;
    }
  }

  return { ...state, mutate };
}
