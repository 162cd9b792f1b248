import type { Schemas } from '../../../common/api/types';
import { language } from '../i18n/language';

export type PushSubscriptionInput = Schemas['PushSubscriptionRequest'];

export type PushSupport = 'supported' | 'needsHomeScreen' | 'unsupported';

export function getPushSupport(): PushSupport {
  if ('serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window) {
    return 'supported';
  }
  // Only iOS defines `standalone`. It offers push to pages opened from the Home Screen, and
  // in-app browsers, which lack the "Safari/" token, can't add a page there.
  const isIosTab = 'standalone' in navigator && navigator.standalone === false;
  return isIosTab && navigator.userAgent.includes('Safari/') ? 'needsHomeScreen' : 'unsupported';
}

function encodeBase64Url(buffer: ArrayBuffer): string {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(buffer)));
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/[=]/g, '');
}

/** Subscribes this browser with the server's VAPID `publicKey`. Needs the granted permission. */
export async function subscribeBrowser(publicKey: string): Promise<PushSubscriptionInput> {
  await navigator.serviceWorker.register('/service-worker.js');
  const { pushManager } = await navigator.serviceWorker.ready;

  // `subscribe` rejects while a subscription made with another key exists.
  const existing = await pushManager.getSubscription();
  const existingKey = existing?.options.applicationServerKey;
  if (existingKey && encodeBase64Url(existingKey) !== publicKey) {
    await existing.unsubscribe();
  }

  const subscription = await pushManager.subscribe({
    userVisibleOnly: true,
    applicationServerKey: publicKey,
  });
  const { endpoint, keys } = subscription.toJSON() as Omit<PushSubscriptionInput, 'language'>;
  return { endpoint, keys, language };
}
