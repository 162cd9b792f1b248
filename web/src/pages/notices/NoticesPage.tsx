import { CalendarClock } from 'lucide-preact';
import { useCallback } from 'preact/hooks';
import { callApi } from '../../api/client';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { StatusCard } from '../../components/StatusCard';
import { ErrorPage, LoadingPage } from '../../components/StatusPage';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { describeError } from '../../i18n/describeError';
import type { PushSubscriptionInput } from '../../push/browserPush';
import { PushPrompt } from '../../push/PushPrompt';
import { usePushSubscription } from '../../push/usePushSubscription';
import { messages } from './messages';

const SUBSCRIPTION_PATH = '/public/members/{notifyToken}/push-subscription';

/** The page on which a member turns booking notices on for this browser. */
export function NoticesPage({ notifyToken }: { notifyToken: string }) {
  const { data, error, refetch } = useQuery(
    useCallback(
      () => callApi('get', '/public/members/{notifyToken}', { path: { notifyToken } }),
      [notifyToken],
    ),
  );
  if (!data) {
    return error ? <ErrorPage status={error.status} onRetry={refetch} /> : <LoadingPage />;
  }
  return (
    <Page title={messages.title} business={data.business} subtitle={messages.subtitle}>
      <StatusCard icon={CalendarClock} tone="booking" title={messages.title} text={messages.text} />
      <SubscriptionCard notifyToken={notifyToken} isSubscribed={data.isSubscribed} />
    </Page>
  );
}

interface SubscriptionCardProps {
  notifyToken: string;
  isSubscribed: boolean;
}

function SubscriptionCard({ notifyToken, isSubscribed }: SubscriptionCardProps) {
  const saveSubscription = useCallback(
    (body: PushSubscriptionInput) =>
      callApi('put', SUBSCRIPTION_PATH, { path: { notifyToken }, body }),
    [notifyToken],
  );
  const { status, subscribe, resetStatus } = usePushSubscription(saveSubscription, isSubscribed);
  const { mutate, isPending, error } = useMutation(async () => {
    await callApi('delete', SUBSCRIPTION_PATH, { path: { notifyToken } });
    resetStatus();
  });

  return (
    <Card>
      <PushPrompt
        status={status}
        title={messages.promptTitle}
        hint={messages.promptHint}
        onSubscribe={subscribe}
      />
      {error && <Banner tone="danger">{describeError(error)}</Banner>}
      {status === 'subscribed' && (
        <Button variant="dangerText" isBusy={isPending} onClick={mutate}>
          {messages.turnOff}
        </Button>
      )}
    </Card>
  );
}
