import { CalendarOff } from 'lucide-preact';
import { useCallback } from 'preact/hooks';
import { fetchBookingOptions } from '../../booking/api';
import { SavedBookingLinks } from '../../booking/BookingLinks';
import { bookingMessages } from '../../booking/messages';
import { LinkButton } from '../../components/Button';
import { Page } from '../../components/Page';
import { PrivacyFooter } from '../../components/PrivacyFooter';
import { StatusCard } from '../../components/StatusCard';
import { ErrorPage, LoadingPage } from '../../components/StatusPage';
import { useQuery } from '../../hooks/useQuery';
import { commonMessages } from '../../i18n/commonMessages';
import { fetchQueue } from '../../queue/useQueueStream';
import { BookingForm } from './BookingForm';
import { messages } from './messages';

async function fetchPageData(slug: string) {
  const queue = await fetchQueue(slug);
  return { queue, options: queue.acceptsBookings ? await fetchBookingOptions(slug) : undefined };
}

export function BookPage({ slug }: { slug: string }) {
  const { data, error, refetch } = useQuery(useCallback(() => fetchPageData(slug), [slug]));
  if (!data) {
    return error ? <ErrorPage status={error.status} onRetry={refetch} /> : <LoadingPage />;
  }

  const { queue, options } = data;
  const isNameDisplayed = Boolean(options?.services.length) && !queue.business.displayCodesOnly;
  return (
    <Page
      title={messages.title}
      business={queue.business}
      subtitle={commonMessages.queueName(queue.name)}
    >
      {options?.services.length ? (
        <BookingForm queue={queue} initialOptions={options} />
      ) : (
        <StatusCard
          icon={CalendarOff}
          title={bookingMessages.closedTitle}
          text={bookingMessages.closedText}
        >
          <LinkButton href={`/q/${slug}`}>{bookingMessages.joinQueue}</LinkButton>
        </StatusCard>
      )}
      {options && <SavedBookingLinks slug={slug} />}
      <PrivacyFooter note={isNameDisplayed ? messages.displayNote : undefined} />
    </Page>
  );
}
