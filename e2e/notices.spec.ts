import { addTicket, callNextTicket, expect, joinQueue } from './support';
import { pushTest as test } from './support/push';
import { turnNoticesOn } from './support/screens';

const IPHONE_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.5 Mobile/15E148 Safari/604.1';

async function joinAtPosition(owner, position) {
  for (let index = 0; index < position; index += 1) {
    await addTicket(owner, { name: `Cliente ${index}` });
  }
  const { notifyToken } = await joinQueue(owner.queue, { name: 'Ana' });
  return `/t/${notifyToken}`;
}

/** Returns a called ticket and its page, whose `window.alerts` holds the call's vibration. */
async function openCalledTicket(owner, openPage) {
  const page = await openPage(await joinAtPosition(owner, 0));
  await expect(page.getByText("You're next")).toBeVisible();
  await page.evaluate(() => {
    window.alerts = [];
    navigator.vibrate = () => window.alerts.push('vibration');
  });
  const ticket = await callNextTicket(owner);
  await expect.poll(() => page.evaluate(() => window.alerts)).toEqual(['vibration']);
  return { page, ticket };
}

test('a customer who has closed the page gets both notices in Portuguese', async ({
  owner,
  openPushPage,
  pushService,
}) => {
  const page = await openPushPage(await joinAtPosition(owner, 0), 'pt-BR');
  await page.getByRole('button', { name: 'Avisar no meu celular' }).click();
  await expect.poll(() => pushService.payloads.length).toBe(1);
  await page.close();

  await callNextTicket(owner);

  await expect
    .poll(() => pushService.payloads.map(({ title }) => title))
    .toEqual(['Sua vez está chegando · A001', 'É a sua vez! · A001']);
});

test('notices stay on after a reload', async ({ owner, openPushPage }) => {
  const page = await openPushPage(await joinAtPosition(owner, 3));
  await turnNoticesOn(page);

  await page.reload();

  await expect(page.getByText('Notices are on')).toBeVisible();
});

test('a subscription that was not stored is not reported as on', async ({
  owner,
  openPushPage,
}) => {
  const page = await openPushPage(await joinAtPosition(owner, 3));
  await page.route('**/push-subscription', (route) => route.abort());

  await page.getByRole('button', { name: 'Notify me on my phone' }).click();

  await expect(page.getByRole('alert')).toContainText("Notices couldn't be turned on");
});

test('with the permission denied, the open page plays a sound and vibrates', async ({
  owner,
  openPage,
}) => {
  const page = await openPage(await joinAtPosition(owner, 3));
  await page.evaluate(() => {
    window.alerts = [];
    Notification.requestPermission = async () => 'denied';
    navigator.vibrate = () => window.alerts.push('vibration');
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => window.alerts.push('sound'));
    };
  });
  await page.getByRole('button', { name: 'Notify me on my phone' }).click();
  await expect(page.getByText('Notices are blocked')).toBeVisible();

  await callNextTicket(owner);

  await expect(page.getByText('2 people ahead of you')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.alerts)).toEqual(['vibration', 'sound']);
});

test('calling again alerts the open page a second time', async ({ owner, openPage }) => {
  const { page, ticket } = await openCalledTicket(owner, openPage);

  await owner.api.post(`/tickets/${ticket.id}/recall`, {});

  await expect.poll(() => page.evaluate(() => window.alerts)).toEqual(['vibration', 'vibration']);
});

test('correcting a called ticket does not alert the open page', async ({ owner, openPage }) => {
  const { page, ticket } = await openCalledTicket(owner, openPage);

  await owner.api.patch(`/tickets/${ticket.id}`, { name: 'Bia' });
  // Two later changes on screen show that the correction's effects have run.
  for (const name of ['Mesa 1', 'Mesa 2']) {
    await owner.api.patch(`/service-points/${owner.servicePoint.id}`, { name });
    await expect(page.getByRole('alert')).toContainText(name);
  }

  expect(await page.evaluate(() => window.alerts)).toEqual(['vibration']);
});

for (const [browserName, userAgent, expectedText] of [
  ['an iPhone tab', IPHONE_USER_AGENT, 'Add to Home Screen'],
  [
    'an in-app browser',
    IPHONE_USER_AGENT.replace(/Safari\S+/, 'Instagram'),
    'open it in Chrome or Safari',
  ],
]) {
  test(`${browserName} is told what works, and is promised no notice`, async ({
    owner,
    openPage,
  }) => {
    const page = await openPage('about:blank', { userAgent });
    await page.addInitScript(() => {
      delete window.PushManager;
      navigator.standalone = false;
    });

    await page.goto(await joinAtPosition(owner, 3));

    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(page.getByText('Keep this page open')).toBeVisible();
    await expect(page.getByText("We'll tell you")).toBeHidden();
  });
}

test('a member turns booking notices on, and off again', async ({ owner, openPushPage }) => {
  const page = await openPushPage((await owner.api.get('/notice-page')).url);
  await turnNoticesOn(page);

  await page.getByRole('button', { name: 'Turn off on all my devices' }).click();
  await expect(page.getByText('Notices are on')).toBeHidden();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Notify me on my phone' })).toBeVisible();
});
