import type { Schemas } from '../../common/api/types';
import type { OutboxWrite } from '../features/outbox';
import { baseApi } from './baseApi';

export type Ticket = Schemas['Ticket'];
export type PriorityReason = NonNullable<Ticket['priorityReason']>;

interface TicketReference {
  ticketId: string;
  expectedVersion: number;
}

export function getTicketReference(ticket: Ticket): TicketReference {
  return { ticketId: ticket.id, expectedVersion: ticket.version };
}

/**
 * Calls never enter the outbox: a late one would summon a customer to an empty chair.
 * A refused call refetches the board too, because it means that the board was out of date.
 */
const ticketsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    callNext: build.mutation<Ticket, { queueId: string; servicePointId: string }>({
      query: ({ queueId, ...body }) => ({
        method: 'POST',
        url: `/queues/${queueId}/call-next`,
        body,
      }),
      invalidatesTags: ['Board'],
    }),
    callTicket: build.mutation<Ticket, TicketReference & { servicePointId: string }>({
      query: ({ ticketId, ...body }) => ({
        method: 'POST',
        url: `/tickets/${ticketId}/call`,
        body,
      }),
      invalidatesTags: ['Board'],
    }),
    recallTicket: build.mutation<Ticket, TicketReference>({
      query: ({ ticketId, ...body }) => ({
        method: 'POST',
        url: `/tickets/${ticketId}/recall`,
        body,
      }),
      invalidatesTags: ['Board'],
    }),
  }),
});

export const { useCallNextMutation, useCallTicketMutation, useRecallTicketMutation } = ticketsApi;

export const addTicketWrite: OutboxWrite<
  { queueId: string; id: string } & Schemas['TicketCreateRequest'],
  Ticket
> = {
  kind: 'ticket.add',
  buildRequest: ({ queueId, ...body }) => ({
    method: 'POST',
    url: `/queues/${queueId}/tickets`,
    body,
  }),
  invalidatedTags: ['Board'],
};

export const editTicketWrite: OutboxWrite<
  { ticketId: string } & Schemas['PatchedTicketCorrectionRequest'],
  Ticket
> = {
  kind: 'ticket.edit',
  buildRequest: ({ ticketId, ...body }) => ({ method: 'PATCH', url: `/tickets/${ticketId}`, body }),
  invalidatedTags: ['Board'],
};

export type TicketTransition = 'arrived' | 'finish' | 'noshow' | 'gaveup' | 'skip' | 'undo';

export const transitionTicketWrite: OutboxWrite<
  TicketReference & Schemas['TicketFinishRequest'] & { transition: TicketTransition },
  Ticket
> = {
  kind: 'ticket.transition',
  buildRequest: ({ ticketId, transition, ...body }) => ({
    method: 'POST',
    url: `/tickets/${ticketId}/${transition}`,
    body,
  }),
  invalidatedTags: ['Board'],
};
