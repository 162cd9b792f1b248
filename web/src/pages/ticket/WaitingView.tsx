import { Megaphone, UserPlus } from 'lucide-preact';
import { useCallback } from 'preact/hooks';
import { Card, LinkCard } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import { useQuery } from '../../hooks/useQuery';
import { LunchBanner } from '../../queue/Availability';
import { SavedTicketLinks } from '../../queue/SavedTicketLinks';
import { fetchOpenTickets, type OwnTicket } from '../../queue/savedTickets';
import type { PublicQueue, QueueSnapshot } from '../../queue/useQueueStream';
import { LeaveButton } from './LeaveButton';
import { messages } from './messages';
import { NoticeCard } from './NoticeCard';
import { PositionCard } from './PositionCard';

interface WaitingViewProps {
  ticket: OwnTicket;
  queue: PublicQueue;
  snapshot?: QueueSnapshot;
  isNear: boolean;
  onLeave(): void;
}

function findLatestCall(tickets: QueueSnapshot['tickets']) {
  const getCallTime = ({ calledAt }: (typeof tickets)[number]) => Date.parse(calledAt ?? '');
  return tickets
    .filter(({ state }) => state === 'called')
    .sort((first, second) => getCallTime(second) - getCallTime(first))[0];
}

export function WaitingView({ ticket, queue, snapshot, isNear, onLeave }: WaitingViewProps) {
  const slug = queue.publicSlug;
  const { data: savedTickets = [] } = useQuery(useCallback(() => fetchOpenTickets(slug), [slug]));
  const liveTickets = snapshot?.tickets ?? [];
  const otherTickets = savedTickets.filter(
    ({ id }) => id !== ticket.id && liveTickets.some((liveTicket) => liveTicket.id === id),
  );
  const latestCall = findLatestCall(liveTickets);

  return (
    <>
      <PositionCard ticket={ticket} isNear={isNear} />
      <LunchBanner queue={queue} />
      <NoticeCard
        notifyToken={ticket.notifyToken}
        nearTurnThreshold={queue.business.nearTurnThreshold}
        isNear={isNear}
      />
      {latestCall && (
        <Card>
          <IconRow
            icon={Megaphone}
            tone="success"
            caption={messages.callingNow}
            title={`${latestCall.code} · ${latestCall.servicePointName}`}
          />
        </Card>
      )}
      <SavedTicketLinks tickets={otherTickets} />
      {queue.availability.status === 'open' && (
        <LinkCard href={`/q/${slug}?add`}>
          <IconRow icon={UserPlus} title={messages.addPerson} hint={messages.addPersonHint} />
        </LinkCard>
      )}
      <LeaveButton ticket={ticket} onLeave={onLeave} />
    </>
  );
}
