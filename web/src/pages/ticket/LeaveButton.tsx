import { useState } from 'preact/hooks';
import { callApi } from '../../api/client';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useMutation } from '../../hooks/useMutation';
import { describeError } from '../../i18n/describeError';
import type { OwnTicket } from '../../queue/savedTickets';
import { messages } from './messages';

export function LeaveButton({ ticket, onLeave }: { ticket: OwnTicket; onLeave(): void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation(async (_: void, idempotencyKey) => {
    await callApi('delete', '/public/tickets/{notifyToken}', {
      path: { notifyToken: ticket.notifyToken },
      idempotencyKey,
    });
    setIsConfirming(false);
    onLeave();
  });

  return (
    <>
      <Button variant="dangerText" onClick={() => setIsConfirming(true)}>
        {messages.leave}
      </Button>
      {isConfirming && (
        <ConfirmSheet
          title={messages.leaveTitle}
          text={messages.leaveText(ticket.code)}
          confirmLabel={messages.leaveConfirm}
          cancelLabel={messages.leaveCancel}
          isBusy={isPending}
          error={error && describeError(error)}
          onConfirm={mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
