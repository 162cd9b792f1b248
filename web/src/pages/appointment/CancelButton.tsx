import { useState } from 'preact/hooks';
import { callApi } from '../../api/client';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useMutation } from '../../hooks/useMutation';
import { describeError } from '../../i18n/describeError';
import { messages } from './messages';

const MESSAGES_BY_CODE = {
  booking_in_past: messages.tooLate,
  booking_in_progress: messages.tooLate,
};

interface CancelButtonProps {
  bookingToken: string;
  onCancelled(): void;
}

export function CancelButton({ bookingToken, onCancelled }: CancelButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation(async (_: void, idempotencyKey) => {
    const path = { bookingToken };
    await callApi('delete', '/public/appointments/{bookingToken}', { path, idempotencyKey });
    setIsConfirming(false);
    onCancelled();
  });

  return (
    <>
      <Button variant="dangerText" onClick={() => setIsConfirming(true)}>
        {messages.cancel}
      </Button>
      {isConfirming && (
        <ConfirmSheet
          title={messages.cancelTitle}
          text={messages.cancelText}
          confirmLabel={messages.cancelConfirm}
          cancelLabel={messages.cancelDismiss}
          isBusy={isPending}
          error={error && describeError(error, MESSAGES_BY_CODE)}
          onConfirm={mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
