import type { Schemas } from '../../../common/api/types';
import { callApi, requireApiError } from '../api/client';

export type OwnTicket = Schemas['OwnTicket'] & { notifyToken: string };

const MAX_SAVED_TICKET_COUNT = 8;
const OPEN_STATES = ['waiting', 'called', 'inService'];

const getStorageKey = (slug: string) => `chamae.tickets.${slug.toLowerCase()}`;

// Browsers that block site data throw on any use of localStorage. The ticket URL works without it.
function readTokens(slug: string): string[] {
  try {
    return localStorage.getItem(getStorageKey(slug))?.split(' ').filter(Boolean) ?? [];
  } catch {
    return [];
  }
}

function writeTokens(slug: string, notifyTokens: string[]): void {
  try {
    localStorage.setItem(getStorageKey(slug), notifyTokens.join(' '));
  } catch {
    // See readTokens.
  }
}

/** Remembers in this browser that `notifyToken` is a ticket of the queue `slug`. */
export function saveTicket(slug: string, notifyToken: string): void {
  const notifyTokens = readTokens(slug);
  if (!notifyTokens.includes(notifyToken)) {
    writeTokens(slug, [...notifyTokens, notifyToken].slice(-MAX_SAVED_TICKET_COUNT));
  }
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
  writeTokens(
    slug,
    readTokens(slug).filter((token) => token !== notifyToken),
  );
  return [];
}

/** Returns this browser's open tickets in the queue, oldest first, and forgets finished ones. */
export async function fetchOpenTickets(slug: string): Promise<OwnTicket[]> {
  return (await Promise.all(readTokens(slug).map((token) => fetchIfOpen(slug, token)))).flat();
}
