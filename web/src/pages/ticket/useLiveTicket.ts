import { useCallback, useEffect, useRef } from 'preact/hooks';
import { useQuery } from '../../hooks/useQuery';
import { fetchTicket, type OwnTicket } from '../../queue/savedTickets';
import { fetchQueue, useQueueStream } from '../../queue/useQueueStream';

async function fetchPageData(notifyToken: string) {
  const ticket = await fetchTicket(notifyToken);
  return { ticket, queue: await fetchQueue(ticket.queueSlug) };
}

/**
 * Returns the customer's ticket, with its live fields from the queue's stream. A snapshot lists
 * only open tickets, so the final state of one that leaves it is fetched. The stream stays open
 * after that, because an undo by the staff can bring back any ticket that is not `done`.
 */
export function useLiveTicket(notifyToken: string) {
  const { data, error, refetch } = useQuery(
    useCallback(() => fetchPageData(notifyToken), [notifyToken]),
  );
  const ownTicket = data?.ticket;
  const stream = useQueueStream(ownTicket?.state === 'done' ? undefined : ownTicket?.queueId);
  const { snapshot } = stream;
  const liveFields = snapshot?.tickets.find(({ id }) => id === ownTicket?.id);

  const hasLeftSnapshot = snapshot !== undefined && liveFields === undefined;
  useEffect(() => {
    if (hasLeftSnapshot) {
      refetch();
    }
  }, [hasLeftSnapshot, refetch]);

  // The last live fields stay until a fetch returns. An open stream outranks any fetch.
  const lastLive = useRef<{ ownTicket?: OwnTicket; fields?: typeof liveFields }>({});
  if (liveFields && stream.status === 'open') {
    lastLive.current = { ownTicket, fields: liveFields };
  } else if (lastLive.current.ownTicket !== ownTicket) {
    lastLive.current = { ownTicket };
  }

  const ticket = ownTicket && { ...ownTicket, ...lastLive.current.fields };
  return { ticket, queue: snapshot?.queue ?? data?.queue, error, refetch, stream };
}
