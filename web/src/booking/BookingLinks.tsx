import { CalendarCheck, CalendarClock } from 'lucide-preact';
import { useCallback } from 'preact/hooks';
import { LinkCard } from '../components/Card';
import { IconRow } from '../components/IconRow';
import { useQuery } from '../hooks/useQuery';
import { formatDayAndTime } from '../i18n/formatDayAndTime';
import type { PublicQueue } from '../queue/useQueueStream';
import { fetchBookingOptions, fetchSavedBookings } from './api';
import { bookingMessages } from './messages';

/** Links to the booking page. Renders nothing while the queue has no free slot. */
export function BookingInvitation({ queue }: { queue: PublicQueue }) {
  const slug = queue.publicSlug;
  const { data } = useQuery(useCallback(() => fetchBookingOptions(slug), [slug]));
  const nextSlot = data?.days.find((day) => day.firstSlot)?.firstSlot;
  if (!nextSlot) {
    return null;
  }
  const dayAndTime = formatDayAndTime(nextSlot, Date.now(), queue.business.timezone);
  return (
    <LinkCard href={`/q/${slug}/book`}>
      <IconRow
        icon={CalendarClock}
        tone="booking"
        title={bookingMessages.invitation}
        hint={bookingMessages.nextSlot(dayAndTime)}
      />
    </LinkCard>
  );
}

export function SavedBookingLinks({ slug }: { slug: string }) {
  const { data } = useQuery(useCallback(() => fetchSavedBookings(slug), [slug]));
  return (
    <>
      {data?.map(({ bookingToken, customerName, start, business }) => (
        <LinkCard key={bookingToken} href={`/a/${bookingToken}`}>
          <IconRow
            icon={CalendarCheck}
            tone="success"
            caption={bookingMessages.savedBooking}
            title={`${customerName} · ${formatDayAndTime(start, Date.now(), business.timezone)}`}
          />
        </LinkCard>
      ))}
    </>
  );
}
