import { CalendarClock, CalendarOff } from 'lucide-preact';
import { useState } from 'preact/hooks';
import type { Schemas } from '../../../../common/api/types';
import { callApi, requireApiError } from '../../api/client';
import { type BookingOptions, saveBooking } from '../../booking/api';
import { bookingMessages } from '../../booking/messages';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardTitle } from '../../components/Card';
import { useMutation } from '../../hooks/useMutation';
import { describeError } from '../../i18n/describeError';
import { formatDayAndTime } from '../../i18n/formatDayAndTime';
import { ContactFields } from '../../queue/ContactFields';
import { describeNameError, describePhoneError } from '../../queue/customerErrors';
import type { PublicQueue } from '../../queue/useQueueStream';
import { messages } from './messages';
import { SlotFields } from './SlotFields';
import { useSlotChoice } from './useSlotChoice';

type BookingRequest = Schemas['BookingRequest'];

const MESSAGES_BY_CODE = {
  slot_unavailable: messages.slotTaken,
  not_found: messages.serviceRemoved,
  agenda_disabled: bookingMessages.closedText,
  throttled: messages.throttled,
};

async function bookSlot(slug: string, body: BookingRequest, idempotencyKey: string): Promise<void> {
  const appointment = await callApi('post', '/public/queues/{slug}/appointments', {
    path: { slug },
    body,
    idempotencyKey,
  });
  saveBooking(appointment);
  location.replace(`/a/${appointment.bookingToken}`);
  // Stays pending until the page unloads, so a tap during the navigation sends nothing.
  await new Promise(() => {});
}

interface BookingFormProps {
  queue: PublicQueue;
  initialOptions: BookingOptions;
}

export function BookingForm({ queue, initialOptions }: BookingFormProps) {
  const { timezone } = queue.business;
  const choice = useSlotChoice(queue.publicSlug, initialOptions);
  const { serviceId, start } = choice;
  const [contact, setContact] = useState({ name: '', phone: '' });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate, isPending, error, failedInput } = useMutation(
    (body: BookingRequest, idempotencyKey) =>
      bookSlot(queue.publicSlug, body, idempotencyKey).catch((caught) => {
        // With no answer the slot may now be this customer's, so it stays chosen for the retry.
        const { status } = requireApiError(caught);
        if (status >= 400 && status < 500) {
          choice.refetch();
        }
        throw caught;
      }),
  );

  function handleSubmit(event: Event): void {
    event.preventDefault();
    setHasSubmitted(true);
    if (serviceId && start && !isPending) {
      mutate({ serviceId, start, customerName: contact.name, phone: contact.phone });
    }
  }

  const nameError = describeNameError(error, 'customerName');
  const phoneError = describePhoneError(error);
  const isSlotTaken = error?.code === 'slot_unavailable';
  const timeError = isSlotTaken ? messages.slotTaken : messages.timeRequired;
  const hasFieldError = nameError || phoneError || (isSlotTaken && choice.starts?.length);

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Card isHero>
        <CardTitle>{messages.title}</CardTitle>
        {choice.days[0]?.status === 'blocked' && (
          <Banner tone="warning" icon={CalendarOff}>
            {messages.blockedToday}
          </Banner>
        )}
        <SlotFields
          choice={choice}
          timeZone={timezone}
          timeError={hasSubmitted && !start ? timeError : undefined}
        />
        <ContactFields
          value={contact}
          onChange={(change) => setContact((current) => ({ ...current, ...change }))}
          nameError={contact.name === failedInput?.customerName ? nameError : undefined}
          phoneError={contact.phone === failedInput?.phone ? phoneError : undefined}
        />
        {start && (
          <Banner tone="booking" icon={CalendarClock}>
            {choice.services.find(({ id }) => id === serviceId)?.name} ·{' '}
            {formatDayAndTime(start, Date.now(), timezone)}
          </Banner>
        )}
        {error && !hasFieldError && (
          <Banner tone="danger">{describeError(error, MESSAGES_BY_CODE)}</Banner>
        )}
        <Button type="submit" isBusy={isPending}>
          {messages.submit}
        </Button>
      </Card>
    </form>
  );
}
