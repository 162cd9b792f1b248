import { useCallback, useState } from 'preact/hooks';
import { callApi } from '../../api/client';
import { type BookingOptions, fetchBookingOptions } from '../../booking/api';
import { useQuery } from '../../hooks/useQuery';

async function fetchSlots(slug: string, serviceId?: string, date?: string) {
  const slots =
    serviceId && date
      ? await callApi('get', '/public/queues/{slug}/slots', {
          path: { slug },
          query: { serviceId, date },
        })
      : [];
  return { serviceId, date, starts: slots.map((slot) => slot.start) };
}

/** The customer's service, day and time. A choice that is no longer offered is dropped. */
export function useSlotChoice(slug: string, initialOptions: BookingOptions) {
  const [chosenServiceId, chooseService] = useState(initialOptions.services[0]?.id);
  const [chosenDate, chooseDate] = useState<string>();
  const [chosenStart, chooseStart] = useState<string>();

  const optionsQuery = useQuery(
    useCallback(() => fetchBookingOptions(slug, chosenServiceId), [slug, chosenServiceId]),
  );
  const { services, days } = optionsQuery.data ?? initialOptions;
  const serviceId = (services.find(({ id }) => id === chosenServiceId) ?? services[0])?.id;
  const date = chosenDate ?? days.find((day) => day.status === 'available')?.date;

  const slotsQuery = useQuery(
    useCallback(() => fetchSlots(slug, serviceId, date), [slug, serviceId, date]),
  );
  const slots = slotsQuery.data;
  const starts = slots?.serviceId === serviceId && slots?.date === date ? slots?.starts : undefined;

  return {
    services,
    days,
    serviceId,
    date,
    /** Undefined while the slots of this service and day are loading. */
    starts,
    start: starts?.find((start) => start === chosenStart),
    loadError: slotsQuery.error,
    chooseService,
    chooseDate,
    chooseStart,
    refetch() {
      optionsQuery.refetch();
      slotsQuery.refetch();
    },
  };
}

export type SlotChoice = ReturnType<typeof useSlotChoice>;
