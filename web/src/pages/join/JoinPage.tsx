import { useCallback, useEffect } from 'preact/hooks';
import { BookingInvitation, SavedBookingLinks } from '../../booking/BookingLinks';
import { Page } from '../../components/Page';
import { PrivacyFooter } from '../../components/PrivacyFooter';
import { ErrorPage, LoadingPage } from '../../components/StatusPage';
import { useQuery } from '../../hooks/useQuery';
import { commonMessages } from '../../i18n/commonMessages';
import { ClosedQueueCard } from '../../queue/Availability';
import { SavedTicketLinks } from '../../queue/SavedTicketLinks';
import { fetchOpenTickets } from '../../queue/savedTickets';
import { fetchQueue, getFatalStatus, useQueueStream } from '../../queue/useQueueStream';
import { JoinForm } from './JoinForm';
import { messages } from './messages';

interface JoinPageProps {
  slug: string;
  /** Shows the form even when this browser already has an open ticket. */
  isAddingPerson: boolean;
}

async function fetchPageData(slug: string) {
  const [queue, openTickets] = await Promise.all([fetchQueue(slug), fetchOpenTickets(slug)]);
  return { queue, openTickets };
}

export function JoinPage({ slug, isAddingPerson }: JoinPageProps) {
  const { data, error, refetch } = useQuery(useCallback(() => fetchPageData(slug), [slug]));
  const stream = useQueueStream(data?.queue.id);
  const ticketToResume = isAddingPerson ? undefined : data?.openTickets[0];

  useEffect(() => {
    if (ticketToResume) {
      location.replace(`/t/${ticketToResume.notifyToken}`);
    }
  }, [ticketToResume]);

  const fatalStatus = getFatalStatus(stream);
  if (fatalStatus) {
    return <ErrorPage status={fatalStatus} onRetry={() => location.reload()} />;
  }
  if (!data || ticketToResume) {
    return error ? <ErrorPage status={error.status} onRetry={refetch} /> : <LoadingPage />;
  }

  const queue = stream.snapshot?.queue ?? data.queue;
  const isOpen = queue.availability.status === 'open';
  const isNameDisplayed = isOpen && !queue.business.displayCodesOnly;
  return (
    <Page
      title={messages.title}
      business={queue.business}
      subtitle={commonMessages.queueName(queue.name)}
      streamStatus={stream.status}
    >
      <ClosedQueueCard queue={queue} now={stream.snapshot?.serverTime ?? Date.now()} />
      {/* The form stays mounted, so a pause does not discard what the customer has typed. */}
      <div hidden={!isOpen}>
        <JoinForm queue={queue} />
      </div>
      <SavedTicketLinks tickets={data.openTickets} />
      {queue.acceptsBookings && (
        <>
          <SavedBookingLinks slug={slug} />
          <BookingInvitation queue={queue} />
        </>
      )}
      <PrivacyFooter note={isNameDisplayed ? messages.displayNote : undefined} />
    </Page>
  );
}
