import type { Schemas } from '../../../common/api/types';
import { callApi, requireApiError } from '../api/client';
import { createTokenStore } from './tokenStore';

export type OwnTicket = Schemas['OwnTicket'] & { notifyToken: string };

const OPEN_STATES = ['waiting', 'called', 'inService'];

/** Remembers in this browser that `notifyToken` is a ticket of the queue `slug`. */
export function saveTicket(slug: string, notifyToken: string): void {
  createTokenStore('tickets', slug).addToken(notifyToken);
}

export async function fetchTicket(notifyToken: string): Promise<OwnTicket> {
  const ticket = await callApi('get', '/public/tickets/{notifyToken}', { path: { notifyToken } });
  return { ...ticket, notifyToken };
}

async function fetchIfOpen(slug: string, notifyToken: string): Promise<OwnTicket[]> {
  try {
    const ticket = await fetchTicket(notifyToken);
    if (OPEN_STATES.includes(ticket.state)) {
      return [ticket];
    }
  } catch (error) {
    if (requireApiError(error).status !== 404) {
      throw error;
    }
  }
  createTokenStore('tickets', slug).removeToken(notifyToken);
  return [];
}

/** Returns this browser's open tickets in the queue, oldest first, and forgets finished ones. */
export async function fetchOpenTickets(slug: string): Promise<OwnTicket[]> {
  const notifyTokens = createTokenStore('tickets', slug).readTokens();
  return (await Promise.all(notifyTokens.map((token) => fetchIfOpen(slug, token)))).flat();
}
