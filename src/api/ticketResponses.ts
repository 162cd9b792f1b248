import { isFulfilled, type ListenerMiddlewareInstance, type PayloadAction } from '@reduxjs/toolkit';

import type { AppDispatch, RootState } from '../store';
import { boardApi, type BoardQueue } from './board';
import type { Ticket } from './tickets';

const OPEN_STATES: Ticket['state'][] = ['waiting', 'called', 'inService'];

function isTicket(body: unknown): body is Ticket {
  return (
    typeof body === 'object' &&
    body !== null &&
    ['queueId', 'code', 'version'].every((fieldName) => fieldName in body)
  );
}

/** Returns `tickets` with `ticket` at the server's `position`, unless they hold a later version. */
export function mergeTicket(tickets: BoardQueue['tickets'], ticket: Ticket): Ticket[] {
  if (tickets.some(({ id, version }) => id === ticket.id && version >= ticket.version)) {
    return tickets;
  }
  const mergedTickets = tickets.filter(({ id }) => id !== ticket.id);
  if (OPEN_STATES.includes(ticket.state)) {
    // Called and in-service tickets precede the waiting ones, and have no position.
    const activeCount = mergedTickets.filter(({ state }) => state !== 'waiting').length;
    mergedTickets.splice(activeCount + (ticket.position ?? 0), 0, ticket);
  }
  return mergedTickets;
}

/** Puts each write's resulting ticket on the cached board, in case no snapshot follows it. */
export function listenForTicketResponses(listeners: ListenerMiddlewareInstance): void {
  listeners.startListening.withTypes<RootState, AppDispatch>()({
    matcher: isFulfilled(),
    effect(action, { dispatch }) {
      const { payload } = action as PayloadAction<unknown>;
      if (isTicket(payload)) {
        dispatch(
          boardApi.util.updateQueryData('getBoard', undefined, ({ queues }) => {
            const queue = queues.find(({ id }) => id === payload.queueId);
            if (queue) {
              queue.tickets = mergeTicket(queue.tickets, payload);
            }
          }),
        );
      }
    },
  });
}
