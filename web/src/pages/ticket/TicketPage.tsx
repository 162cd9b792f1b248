import { useEffect } from 'preact/hooks';
import { Page } from '../../components/Page';
import { ErrorPage, LoadingPage } from '../../components/StatusPage';
import type { EventStream } from '../../hooks/useEventStream';
import { commonMessages } from '../../i18n/commonMessages';
import { type OwnTicket, saveTicket } from '../../queue/savedTickets';
import { getFatalStatus, type PublicQueue, type QueueSnapshot } from '../../queue/useQueueStream';
import { CalledView } from './CalledView';
import { FinishedCard } from './FinishedCard';
import { useLiveTicket } from './useLiveTicket';
import { TurnStage, useTurnAlert } from './useTurnAlert';
import { WaitingView } from './WaitingView';

export function TicketPage({ notifyToken }: { notifyToken: string }) {
  const { ticket, queue, error, refetch, stream } = useLiveTicket(notifyToken);

  const fatalStatus = getFatalStatus(stream);
  if (fatalStatus) {
    return <ErrorPage status={fatalStatus} onRetry={() => location.reload()} />;
  }
  if (!ticket || !queue) {
    return error ? <ErrorPage status={error.status} onRetry={refetch} /> : <LoadingPage />;
  }
  return <TicketView ticket={ticket} queue={queue} stream={stream} onChange={refetch} />;
}

function getTurnStage({ state, position }: OwnTicket, nearTurnThreshold: number): TurnStage {
  if (state === 'waiting') {
    return position !== null && position <= nearTurnThreshold ? TurnStage.Near : TurnStage.Waiting;
  }
  return state === 'called' ? TurnStage.Called : TurnStage.Finished;
}

interface TicketViewProps {
  ticket: OwnTicket;
  queue: PublicQueue;
  stream: EventStream<QueueSnapshot>;
  onChange(): void;
}

function TicketView({ ticket, queue, stream, onChange }: TicketViewProps) {
  const { state, notifyToken } = ticket;
  const stage = getTurnStage(ticket, queue.business.nearTurnThreshold);
  useTurnAlert(stage, ticket.callCount);

  useEffect(() => {
    if (stage !== TurnStage.Finished) {
      saveTicket(queue.publicSlug, notifyToken);
    }
  }, [stage, queue.publicSlug, notifyToken]);

  if (state === 'called') {
    return <CalledView ticket={ticket} isOffline={stream.status === 'disconnected'} />;
  }
  return (
    <Page
      title={ticket.code}
      business={queue.business}
      subtitle={commonMessages.queueName(queue.name)}
      streamStatus={stream.status}
    >
      {state === 'waiting' ? (
        <WaitingView
          ticket={ticket}
          queue={queue}
          snapshot={stream.snapshot}
          isNear={stage === TurnStage.Near}
          onLeave={onChange}
        />
      ) : (
        <FinishedCard state={state} code={ticket.code} slug={queue.publicSlug} />
      )}
    </Page>
  );
}
