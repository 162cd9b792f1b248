import type { Page } from '@playwright/test';

import {
  addTicket,
  createAttendant,
  createOwner,
  createServicePoint,
  expect,
  listTickets,
  runManagementCommand,
  signUp,
} from '../support';
import { getLocalInstant } from '../support/agenda';
import { deliverPush, listNotifications, pushTest as test } from '../support/push';
import { pressButton, submitName, submitOnboarding, turnNoticesOn } from '../support/screens';

/** Holds each app's Call next request until all of them have sent one. */
async function synchronizeCallNext(apps: Page[]): Promise<void> {
  const heldRoutes = [];
  for (const app of apps) {
    await app.route('**/call-next', async (route) => {
      if (heldRoutes.push(route) === apps.length) {
        await Promise.all(heldRoutes.map((heldRoute) => heldRoute.continue()));
      }
    });
  }
}

async function pressCallNext(app: Page, code: string): Promise<number> {
  const response = app.waitForResponse('**/call-next');
  await pressButton(app, `Call next · ${code}`);
  return (await response).status();
}

test('acceptance 1: onboarding a new account leads to an empty board with its queue', async ({
  openApp,
}) => {
  const app = await openApp(await signUp());

  await submitOnboarding(app, 'Corte');

  await expect(app.getByRole('tab', { name: 'Corte' })).toBeVisible();
  await expect(app.getByText('Nobody waiting')).toBeVisible();
});

test('acceptance 2: Call next takes a priority ticket before an older regular one', async ({
  owner,
  openApp,
}) => {
  await addTicket(owner, { name: 'Ana', joinedAt: getLocalInstant(owner, '10:00') });
  await addTicket(owner, {
    name: 'Lúcia',
    priority: true,
    priorityReason: 'elderly',
    joinedAt: getLocalInstant(owner, '10:05'),
  });
  const app = await openApp(owner);

  await pressButton(app, /^Call next/);

  await expect(app.getByRole('button', { name: 'Options for ticket P001' })).toBeVisible();
  await expect(app.getByText(/^Called \d/)).toBeVisible();
  expect(await listTickets(owner)).toMatchObject([
    { code: 'P001', state: 'called' },
    { code: 'A001', state: 'waiting' },
  ]);
});

test('acceptance 3: of two service points that call together, one gets the only ticket', async ({
  owner,
  openApp,
}) => {
  test.slow();
  const servicePoints = [owner.servicePoint, await createServicePoint(owner, 'Cadeira 2')];
  await addTicket(owner, { name: 'Ana' });
  const apps = [await openApp(owner), await openApp(await createAttendant(owner))];
  await pressButton(apps[1], /^Service point:/);
  await apps[1].getByRole('radio', { name: 'Cadeira 2' }).click();
  await expect(apps[1].getByRole('dialog')).toBeHidden();
  await synchronizeCallNext(apps);

  const statuses = await Promise.all(apps.map((app) => pressCallNext(app, 'A001')));

  expect(statuses.toSorted()).toEqual([200, 409]);
  const [winner, loser] = [200, 409].map((status) => apps[statuses.indexOf(status)]);
  await expect(winner.getByRole('button', { name: 'Arrived' })).toBeVisible();
  await expect(loser.getByText('At other service points')).toBeVisible();
  await expect(loser.getByText('Nobody waiting').first()).toBeVisible();
  await expect(loser.getByRole('button', { name: 'Arrived' })).toBeHidden();
  expect(await listTickets(owner)).toMatchObject([
    { code: 'A001', state: 'called', servicePointId: servicePoints[statuses.indexOf(200)].id },
  ]);
});

test('acceptance 4: a customer who reaches the threshold gets the near-turn notice once', async ({
  openApp,
  openPushPage,
  pushService,
}) => {
  test.slow();
  const owner = await createOwner({ nearTurnThreshold: 2 });
  for (const name of ['Bia', 'Caio', 'Davi']) {
    await addTicket(owner, { name });
  }
  const customer = await openPushPage(owner.queue.publicUrl);
  await submitName(customer, 'Ana');
  await expect(customer.getByText('3 people ahead of you')).toBeVisible();
  await turnNoticesOn(customer);
  const app = await openApp(owner);
  const listTitles = () => pushService.payloads.map(({ title }) => title);
  expect(listTitles()).toEqual([]);

  await pressCallNext(app, 'A001');

  await expect.poll(listTitles).toEqual(['Your turn is near · A004']);
  await deliverPush(customer, pushService.payloads[0]);
  await expect
    .poll(() => listNotifications(customer))
    .toEqual([
      {
        title: 'Your turn is near · A004',
        body: 'Barbearia do Zé: 2 people are ahead of you. Stay close.',
        url: new URL(customer.url()).pathname,
      },
    ]);
  // A repeated near-turn notice would arrive before the notice of the customer's own call.
  for (const code of ['A002', 'A003', 'A004']) {
    await pressCallNext(app, code);
  }
  await expect.poll(listTitles).toEqual(['Your turn is near · A004', "It's your turn! · A004"]);
});

test('acceptance 5: Skip turn returns a called ticket to the end of the waiting list', async ({
  owner,
  openApp,
}) => {
  for (const name of ['Ana', 'Bia', 'Caio']) {
    await addTicket(owner, { name });
  }
  const app = await openApp(owner);
  await pressCallNext(app, 'A001');

  await pressButton(app, 'Options for ticket A001');
  await pressButton(app, /^Skip turn/);

  await expect(app.getByText(/^A\d{3}$/)).toHaveText(['A002', 'A003', 'A001']);
  expect(await listTickets(owner)).toMatchObject([
    { code: 'A002', state: 'waiting' },
    { code: 'A003', state: 'waiting' },
    { code: 'A001', state: 'waiting' },
  ]);
});

test('acceptance 12: after the trial the link is unavailable, and the counter adds tickets', async ({
  owner,
  openApp,
  openPage,
}) => {
  test.slow();
  await runManagementCommand('end_trial', owner.email);

  const customer = await openPage(owner.queue.publicUrl);
  const app = await openApp(owner);
  await pressButton(app, 'Add ticket');
  await app.getByLabel('Name', { exact: true }).fill('Ana');
  await pressButton(app, 'Add to the queue');

  await expect(customer.getByRole('heading', { name: 'Queue unavailable' })).toBeVisible();
  await expect(app.getByRole('button', { name: /A001 Ana/ })).toBeVisible();
  expect(await listTickets(owner)).toMatchObject([{ code: 'A001', state: 'waiting' }]);
});
