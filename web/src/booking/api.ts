import type { Schemas } from '../../../common/api/types';
import { callApi, requireApiError } from '../api/client';
import { createTokenStore } from '../queue/tokenStore';

export type BookingOptions = Schemas['BookingOptions'];
export type BookingDay = Schemas['BookingDay'];
export type OwnAppointment = Schemas['OwnAppointment'];

/** With no `serviceId`, the days are those of the shortest service. */
export function fetchBookingOptions(slug: string, serviceId?: string): Promise<BookingOptions> {
  return callApi('get', '/public/queues/{slug}/booking-options', {
    path: { slug },
    query: serviceId ? { serviceId } : undefined,
  });
}

export function fetchAppointment(bookingToken: string): Promise<OwnAppointment> {
  return callApi('get', '/public/appointments/{bookingToken}', { path: { bookingToken } });
}

export function saveBooking({ queueSlug, bookingToken }: OwnAppointment): void {
  createTokenStore('bookings', queueSlug).addToken(bookingToken);
}

/** Returns this browser's upcoming bookings in the queue, and forgets the others. */
export async function fetchSavedBookings(slug: string): Promise<OwnAppointment[]> {
  const store = createTokenStore('bookings', slug);

  async function fetchIfUpcoming(bookingToken: string): Promise<OwnAppointment[]> {
    try {
      const appointment = await fetchAppointment(bookingToken);
      if (appointment.isCancellable) {
        return [appointment];
      }
    } catch (error) {
      if (requireApiError(error).code !== 'not_found') {
        throw error;
      }
    }
    store.removeToken(bookingToken);
    return [];
  }

  return (await Promise.all(store.readTokens().map(fetchIfUpcoming))).flat();
}
