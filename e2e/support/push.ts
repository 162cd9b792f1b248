import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { SERVER_URL } from './environment';
import { test as baseTest } from './fixtures';

export interface PushPayload {
  title: string;
  body: string;
  url: string;
}

/** A push service on the loopback interface, together with the keys of one browser. */
async function startPushService() {
  const browserKey = createECDH('prime256v1');
  const publicKey = browserKey.generateKeys();
  const authSecret = randomBytes(16);
  const payloads: PushPayload[] = [];

  /** Decrypts a message of one record, as RFC 8291 describes. */
  function decryptMessage(message: Buffer): PushPayload {
    const salt = message.subarray(0, 16);
    const senderKey = message.subarray(21, 86);
    const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]);
    const secret = hkdfSync('sha256', browserKey.computeSecret(senderKey), authSecret, keyInfo, 32);
    const deriveBytes = (name: string, length: number) =>
      Buffer.from(
        hkdfSync('sha256', Buffer.from(secret), salt, `Content-Encoding: ${name}\0`, length),
      );
    const decipher = createDecipheriv(
      'aes-128-gcm',
      deriveBytes('aes128gcm', 16),
      deriveBytes('nonce', 12),
    );
    decipher.setAuthTag(message.subarray(-16));
    const record = Buffer.concat([decipher.update(message.subarray(86, -16)), decipher.final()]);
    return JSON.parse(record.subarray(0, -1).toString());
  }

  const server = createServer(async (request, response) => {
    payloads.push(decryptMessage(await buffer(request)));
    response.writeHead(201).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const subscription = {
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}/push`,
    keys: { p256dh: publicKey.toString('base64url'), auth: authSecret.toString('base64url') },
  };
  return { server, subscription, payloads };
}

interface PushFixtures {
  pushService: Awaited<ReturnType<typeof startPushService>>;
  /** Opens `url` in a browser that subscribes with `pushService` and allows the prompt. */
  openPushPage(url: string, locale?: string): Promise<Page>;
}

export const pushTest = baseTest.extend<PushFixtures>({
  pushService: async ({}, provide) => {
    const pushService = await startPushService();
    await provide(pushService);
    pushService.server.close();
  },

  openPushPage: ({ openPage, pushService }, provide) =>
    provide(async (url, locale = 'en-US') => {
      const page = await openPage('about:blank', { locale });
      await page.exposeFunction('allowNotifications', () =>
        page.context().grantPermissions(['notifications']),
      );
      // The real `subscribe` registers with the browser vendor's service, and a headless browser
      // has no permission prompt.
      await page.addInitScript((subscription) => {
        PushManager.prototype.subscribe = async () =>
          ({ toJSON: () => subscription }) as unknown as PushSubscription;
        Notification.requestPermission = async () => {
          await Reflect.get(window, 'allowNotifications')();
          return 'granted';
        };
      }, pushService.subscription);
      await page.goto(url);
      return page;
    }),
});

/** Hands `payload` to the page's service worker, as the browser does when a push arrives. */
export async function deliverPush(page: Page, payload: PushPayload): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const registrationId = new Promise<string>((resolve) =>
    session.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [registration] }) => {
      if (registration) {
        resolve(registration.registrationId);
      }
    }),
  );
  await session.send('ServiceWorker.enable');
  await session.send('ServiceWorker.deliverPushMessage', {
    origin: SERVER_URL,
    registrationId: await registrationId,
    data: JSON.stringify(payload),
  });
}

export function listNotifications(page: Page): Promise<PushPayload[]> {
  return page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    return notifications.map(({ title, body, data }) => ({ title, body, url: data }));
  });
}
