import { BellOff, BellRing, CircleCheck, SquarePlus } from 'lucide-preact';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { IconRow } from '../components/IconRow';
import { pushMessages } from './messages';
import type { PushStatus } from './usePushSubscription';

/** Tells whether no click on this page can turn notices on. */
export function isPushBlocked(status: PushStatus) {
  return status === 'denied' || status === 'needsHomeScreen' || status === 'unsupported';
}

interface PushPromptProps {
  status: PushStatus;
  /** The invitation to subscribe. */
  title: string;
  /** What the notices will say. It shows only where they can be sent. */
  hint: string;
  onSubscribe(): void;
}

/** The content of a card for each `PushStatus`. */
export function PushPrompt({ status, title, hint, onSubscribe }: PushPromptProps) {
  if (isPushBlocked(status)) {
    const icon = status === 'needsHomeScreen' ? SquarePlus : BellOff;
    const reason = pushMessages[status];
    return <IconRow icon={icon} tone="neutral" title={reason.title} hint={reason.text} />;
  }
  if (status === 'subscribed') {
    return (
      <div role="status">
        <IconRow icon={CircleCheck} tone="success" title={pushMessages.subscribed} hint={hint} />
      </div>
    );
  }
  return (
    <>
      <IconRow icon={BellRing} title={title} hint={hint} />
      {status === 'failed' && <Banner tone="danger">{pushMessages.failed}</Banner>}
      <Button isBusy={status === 'subscribing'} onClick={onSubscribe}>
        {pushMessages.subscribe}
      </Button>
    </>
  );
}
