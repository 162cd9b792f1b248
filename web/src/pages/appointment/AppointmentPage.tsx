import { CalendarOff } from 'lucide-preact';
import { useCallback, useEffect } from 'preact/hooks';
import { fetchAppointment } from '../../booking/api';
import { bookingMessages } from '../../booking/messages';
import { Page } from '../../components/Page';
import { StatusCard } from '../../components/StatusCard';
import { ErrorPage, LoadingPage } from '../../components/StatusPage';
import { useQuery } from '../../hooks/useQuery';
import { AppointmentView } from './AppointmentView';

const REFRESH_INTERVAL_MS = 30_000;

export function AppointmentPage({ bookingToken }: { bookingToken: string }) {
  const { data, error, refetch } = useQuery(
    useCallback(() => fetchAppointment(bookingToken), [bookingToken]),
  );
  const isLoaded = data !== undefined;

  // Staff can move the booking, and its ticket appears shortly before the start.
  useEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    const refetchIfVisible = () => document.hidden || refetch();
    const timer = setInterval(refetchIfVisible, REFRESH_INTERVAL_MS);
    document.addEventListener('visibilitychange', refetchIfVisible);
    return () => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', refetchIfVisible);
    };
  }, [isLoaded, refetch]);

  if (data) {
    return <AppointmentView appointment={data} onChange={refetch} />;
  }
  if (error?.code === 'agenda_disabled') {
    const { closedTitle, closedText } = bookingMessages;
    return (
      <Page title={closedTitle}>
        <StatusCard icon={CalendarOff} title={closedTitle} text={closedText} />
      </Page>
    );
  }
  return error ? <ErrorPage status={error.status} onRetry={refetch} /> : <LoadingPage />;
}
