import { useState } from 'preact/hooks';
import { callApi } from '../../api/client';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardTitle } from '../../components/Card';
import { useMutation } from '../../hooks/useMutation';
import { LunchBanner } from '../../queue/Availability';
import { ContactFields } from '../../queue/ContactFields';
import {
  describeJoinError,
  describeNameError,
  describePhoneError,
} from '../../queue/customerErrors';
import { queueMessages } from '../../queue/messages';
import { PriorityFields, type PriorityValue } from '../../queue/PriorityFields';
import { saveTicket } from '../../queue/savedTickets';
import type { PublicQueue } from '../../queue/useQueueStream';
import { WaitChips } from '../../queue/WaitChips';
import { messages } from './messages';

interface JoinValues extends PriorityValue {
  name: string;
  phone: string;
}

async function joinQueue(slug: string, body: JoinValues, idempotencyKey: string): Promise<void> {
  const { notifyToken } = await callApi('post', '/public/queues/{slug}/tickets', {
    path: { slug },
    body,
    idempotencyKey,
  });
  saveTicket(slug, notifyToken);
  location.replace(`/t/${notifyToken}`);
  // Stays pending until the page unloads, so a tap during the navigation takes no second ticket.
  await new Promise(() => {});
}

export function JoinForm({ queue }: { queue: PublicQueue }) {
  const [values, setValues] = useState<JoinValues>({ name: '', phone: '', priority: false });
  const [reasonError, setReasonError] = useState<string>();
  const { mutate, isPending, error, failedInput } = useMutation(
    (body: JoinValues, idempotencyKey) => joinQueue(queue.publicSlug, body, idempotencyKey),
  );
  const updateValues = (change: Partial<JoinValues>) =>
    setValues((current) => ({ ...current, ...change }));

  const nameError = describeNameError(error);
  const phoneError = describePhoneError(error);
  const hasFieldError = Boolean(nameError ?? phoneError);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    const isReasonMissing = values.priority && !values.priorityReason;
    setReasonError(isReasonMissing ? queueMessages.reasonRequired : undefined);
    if (!isReasonMissing) {
      mutate(values);
    }
  }

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Card isHero>
        <div>
          <CardTitle>{messages.title}</CardTitle>
          <WaitChips queue={queue} />
        </div>
        <LunchBanner queue={queue} />
        <ContactFields
          value={values}
          onChange={updateValues}
          nameError={values.name === failedInput?.name ? nameError : undefined}
          phoneError={values.phone === failedInput?.phone ? phoneError : undefined}
        />
        <PriorityFields value={values} onChange={updateValues} error={reasonError} />
        {error && !hasFieldError && <Banner tone="danger">{describeJoinError(error)}</Banner>}
        <Button type="submit" isBusy={isPending}>
          {messages.submit}
        </Button>
      </Card>
    </form>
  );
}
