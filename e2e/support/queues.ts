import type { Schemas } from '../../common/api/types';
import type { Owner } from './accounts';
import { anonymousApi } from './api';

export function createQueue(owner: Owner, name: string): Promise<Schemas['Queue']> {
  return owner.api.post('/queues', { name });
}

export function createServicePoint(owner: Owner, name: string): Promise<Schemas['ServicePoint']> {
  return owner.api.post('/service-points', { name });
}

export function createService(
  owner: Owner,
  fields: Schemas['ServiceRequest'],
): Promise<Schemas['Service']> {
  return owner.api.post('/services', fields);
}

/** Adds a ticket at the counter. */
export function addTicket(
  owner: Owner,
  fields: Schemas['TicketCreateRequest'],
  queue = owner.queue,
): Promise<Schemas['Ticket']> {
  return owner.api.post(`/queues/${queue.id}/tickets`, fields);
}

/** Joins as a customer, whose page is `/t/{notifyToken}`. */
export function joinQueue(
  queue: Schemas['Queue'],
  fields: Schemas['JoinRequest'],
): Promise<Schemas['JoinedTicket']> {
  return anonymousApi.post(`/public/queues/${queue.publicSlug}/tickets`, fields);
}

export function callNextTicket(owner: Owner, queue = owner.queue): Promise<Schemas['Ticket']> {
  return owner.api.post(`/queues/${queue.id}/call-next`, { servicePointId: owner.servicePoint.id });
}

/** The open tickets of the owner's first queue. Waiting ones come last, in call order. */
export function listTickets(owner: Owner): Promise<Schemas['Ticket'][]> {
  return owner.api.get(`/queues/${owner.queue.id}/tickets`);
}
