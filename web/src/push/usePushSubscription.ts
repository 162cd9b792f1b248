import { useCallback, useEffect, useState } from 'preact/hooks';
import { ApiError, callApi } from '../api/client';
import { getPushSupport, type PushSubscriptionInput, subscribeBrowser } from './browserPush';

export type PushStatus =
  | 'available'
  | 'subscribing'
  | 'subscribed'
  | 'failed'
  | 'denied'
  | 'needsHomeScreen'
  | 'unsupported';

function getInitialStatus(): PushStatus {
  const support = getPushSupport();
  if (support !== 'supported') {
    return support;
  }
  return Notification.permission === 'denied' ? 'denied' : 'available';
}

/**
 * Subscribes this browser to notices. The status is `subscribed` only after `saveSubscription`
 * (memoize it) has stored the subscription. With `isAutomatic`, a browser that already has the
 * permission subscribes without a click.
 */
export function usePushSubscription(
  saveSubscription: (subscription: PushSubscriptionInput) => Promise<unknown>,
  isAutomatic: boolean,
) {
  const [status, setStatus] = useState(getInitialStatus);

  const completeSubscription = useCallback(async () => {
    setStatus('subscribing');
    try {
      const { publicKey } = await callApi('get', '/public/push-key', {});
      if (publicKey) {
        await saveSubscription(await subscribeBrowser(publicKey));
      }
      setStatus(publicKey ? 'subscribed' : 'unsupported');
    } catch (error) {
      const isUnknownPushService = error instanceof ApiError && error.status === 400;
      setStatus(isUnknownPushService ? 'unsupported' : 'failed');
    }
  }, [saveSubscription]);

  /** Call it from a click: browsers show the permission prompt only during a user gesture. */
  async function subscribe(): Promise<void> {
    const permission = await Notification.requestPermission();
    if (permission === 'granted') {
      await completeSubscription();
    } else {
      setStatus(permission === 'denied' ? 'denied' : 'available');
    }
  }

  useEffect(() => {
    if (isAutomatic && getPushSupport() === 'supported' && Notification.permission === 'granted') {
      completeSubscription();
    }
  }, [isAutomatic, completeSubscription]);

  return { status, subscribe, resetStatus: () => setStatus(getInitialStatus()) };
}
