import { Volume2 } from 'lucide-preact';
import { useCallback } from 'preact/hooks';
import { callApi } from '../../api/client';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import type { PushSubscriptionInput } from '../../push/browserPush';
import { isPushBlocked, PushPrompt } from '../../push/PushPrompt';
import { usePushSubscription } from '../../push/usePushSubscription';
import { messages } from './messages';
import { playAlert } from './useTurnAlert';

interface NoticeCardProps {
  notifyToken: string;
  nearTurnThreshold: number;
  isNear: boolean;
}

/** Offers push notices, or the page's own sound where the browser can't receive them. */
export function NoticeCard({ notifyToken, nearTurnThreshold, isNear }: NoticeCardProps) {
  const saveSubscription = useCallback(
    (body: PushSubscriptionInput) =>
      callApi('put', '/public/tickets/{notifyToken}/push-subscription', {
        path: { notifyToken },
        body,
      }),
    [notifyToken],
  );
  const { status, subscribe } = usePushSubscription(saveSubscription, true);
  const isNearTurnAhead = !isNear && nearTurnThreshold > 0;

  return (
    <Card>
      {isPushBlocked(status) && (
        <>
          <IconRow icon={Volume2} title={messages.keepOpen} hint={messages.keepOpenHint} />
          <Button variant="secondary" onClick={playAlert}>
            {messages.testSound}
          </Button>
        </>
      )}
      <PushPrompt
        status={status}
        title={isNear ? messages.stayClose : messages.walkAway}
        hint={isNearTurnAhead ? messages.nearTurnHint(nearTurnThreshold) : messages.turnHint}
        onSubscribe={subscribe}
      />
    </Card>
  );
}
