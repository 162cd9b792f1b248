import { Ticket } from 'lucide-preact';
import { LinkCard } from '../components/Card';
import { IconRow } from '../components/IconRow';
import { queueMessages } from './messages';
import type { OwnTicket } from './savedTickets';

export function SavedTicketLinks({ tickets }: { tickets: OwnTicket[] }) {
  return (
    <>
      {tickets.map(({ notifyToken, code, name }) => (
        <LinkCard key={notifyToken} href={`/t/${notifyToken}`}>
          <IconRow icon={Ticket} caption={queueMessages.savedTicket} title={`${code} · ${name}`} />
        </LinkCard>
      ))}
    </>
  );
}
