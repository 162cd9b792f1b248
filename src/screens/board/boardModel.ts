import { MINUTE_MS } from '../../../common/durations';
import type { BoardQueue, BoardSnapshot } from '../../api/board';
import type { Ticket } from '../../api/tickets';

export const UNDO_WINDOW_MS = 2 * MINUTE_MS;

/** The device's stored choice, or the first item when that one no longer exists. */
export function findChosenItem<Item extends { id: string }>(
  items: readonly Item[] | undefined,
  chosenId: string | null,
): Item | undefined {
  return items?.find((item) => item.id === chosenId) ?? items?.[0];
}

export function findTicket(board: BoardSnapshot, ticketId: string | null): Ticket | undefined {
  return board.queues.flatMap((queue) => queue.tickets).find((ticket) => ticket.id === ticketId);
}

/** In the server's call order. */
export function getWaitingTickets(queue: BoardQueue): Ticket[] {
  return queue.tickets.filter((ticket) => ticket.state === 'waiting');
}

/** The list of the board that a waiting ticket belongs to at `now`. */
export function getWaitingGroup({ scheduledAt, priority }: Ticket, now: number) {
  if (scheduledAt) {
    return Date.parse(scheduledAt) <= now ? 'due' : 'scheduled';
  }
  return priority ? 'priority' : 'regular';
}

/** The tickets that are called or in service. */
export function getActiveTickets(queue: BoardQueue): Ticket[] {
  return queue.tickets.filter(({ state }) => state === 'called' || state === 'inService');
}

/** When an active ticket entered its current state. */
export function getStateStartTime(ticket: Ticket): number {
  const startedAt = ticket.state === 'inService' ? ticket.startedAt : ticket.calledAt;
  return Date.parse(startedAt ?? ticket.joinedAt);
}

export function countWholeMinutes(startTime: number, endTime: number): number {
  return Math.max(0, Math.floor((endTime - startTime) / MINUTE_MS));
}

/** Formats a duration as "0:42" or "12:05". */
export function formatStopwatch(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
