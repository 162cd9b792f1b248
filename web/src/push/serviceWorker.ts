/// <reference lib="webworker" />
// It is registered as a classic script, so it must import nothing.
export {};
declare const self: ServiceWorkerGlobalScope;

/** The payload that `WebPushSender` encrypts. */
interface PushPayload {
  title: string;
  body: string;
  url: string;
}

async function focusOrOpenPage(url: string): Promise<void> {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const openWindow = windows.find((client) => new URL(client.url).pathname === url);
  await (openWindow ? openWindow.focus() : self.clients.openWindow(url));
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('push', (event) => {
  if (!event.data) {
    return;
  }
  const { title, body, url } = event.data.json() as PushPayload;
  const options = {
    body,
    data: url,
    icon: '/icon-192.png',
    badge: '/badge-96.png',
    vibrate: [300, 100, 300],
  };
  event.waitUntil(self.registration.showNotification(title, options));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(focusOrOpenPage(event.notification.data as string));
});
