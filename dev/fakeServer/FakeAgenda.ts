import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../common/api/types';
import { getIsoDate } from '../../common/format';
import { HttpError } from './http';

const MINUTE_MS = 60_000;

/** Services and single bookings. Any future time that overlaps no booking is a free slot. */
export class FakeAgenda {
  readonly services: Schemas['Service'][] = [];
  private readonly appointments: Schemas['Appointment'][] = [];

  constructor(private readonly businessId: string) {}

  addService(body: Schemas['ServiceRequest']): Schemas['Service'] {
    const service = { ...body, id: randomUUID(), businessId: this.businessId };
    this.services.push(service);
    return service;
  }

  listAppointments(startDate: string, endDate: string): Schemas['Appointment'][] {
    return this.appointments
      .filter(({ dayKey }) => dayKey >= startDate && dayKey <= endDate)
      .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  }

  addAppointment(
    body: Schemas['AppointmentCreateRequest'],
    timeZone: string,
  ): Schemas['Appointment'] {
    const service = this.services.find(({ id }) => id === body.serviceId);
    if (!service) {
      throw new HttpError(404, 'not_found');
    }
    const startTime = Date.parse(body.start);
    const endTime = startTime + service.durationMin * MINUTE_MS;
    const hasOverlap = this.appointments.some(
      ({ start, end }) => Date.parse(start) < endTime && startTime < Date.parse(end),
    );
    if (hasOverlap || startTime < Date.now()) {
      throw new HttpError(409, 'slot_unavailable');
    }
    const id = randomUUID();
    const appointment: Schemas['Appointment'] = {
      ...body,
      id,
      businessId: this.businessId,
      queueName: 'Corte',
      serviceName: service.name,
      phone: body.phone ?? null,
      end: new Date(endTime).toISOString(),
      durationMin: service.durationMin,
      dayKey: getIsoDate(startTime, timeZone),
      state: 'booked',
      source: 'counter',
      recurrence: null,
      seriesId: null,
      skippedDates: [],
      ticketId: null,
      ticketCode: null,
      ticketState: null,
      bookingUrl: `https://chamae.test/a/${id}`,
    };
    this.appointments.push(appointment);
    return appointment;
  }
}
