import { addTicket, callNextTicket, expect, joinQueue, test as baseTest } from './support';

/** Ana holds A002, behind one other customer, and has her page open. */
const test = baseTest.extend({
  customer: async ({ owner, openPage }, provide) => {
    await addTicket(owner, { name: 'Bruno' });
    const { id, notifyToken } = await joinQueue(owner.queue, { name: 'Ana' });
    const page = await openPage(`/t/${notifyToken}`);
    await expect(page.getByText('1 person ahead of you')).toBeVisible();
    await provide({
      page,
      callTicket: () =>
        owner.api.post(`/tickets/${id}/call`, { servicePointId: owner.servicePoint.id }),
      applyAction: (action) => owner.api.post(`/tickets/${id}/${action}`, {}),
    });
  },
});

test('the position and the current call are live', async ({ owner, customer: { page } }) => {
  await callNextTicket(owner);

  await expect(page.getByText("You're next")).toBeVisible();
  await expect(page.getByText(`A001 · ${owner.servicePoint.name}`)).toBeVisible();
});

test('a call shows "your turn" and the service point', async ({ owner, customer }) => {
  await customer.callTicket();

  await expect(customer.page.getByRole('alert')).toHaveText(
    `It's your turn!A002Ana, go to${owner.servicePoint.name}`,
  );
});

for (const [actions, expectedText] of [
  [['arrived'], 'In service'],
  [['arrived', 'finish'], 'All done'],
  [['noshow'], 'You missed your turn'],
  [['gaveup'], 'You left the queue'],
  [['skip'], '1 person ahead of you'],
]) {
  test(`after ${actions.join(' and ')} the page shows "${expectedText}"`, async ({ customer }) => {
    await customer.callTicket();
    await expect(customer.page.getByText("It's your turn!")).toBeVisible();

    for (const action of actions) {
      await customer.applyAction(action);
    }

    await expect(customer.page.getByText(expectedText)).toBeVisible();
  });
}

test('an undo brings a finished page back', async ({ customer }) => {
  await customer.applyAction('gaveup');
  await expect(customer.page.getByText('You left the queue')).toBeVisible();

  await customer.applyAction('undo');

  await expect(customer.page.getByText('1 person ahead of you')).toBeVisible();
});

test('leaving takes the ticket off the board', async ({ owner, customer: { page } }) => {
  await page.getByRole('button', { name: 'Leave the queue' }).click();
  await page.getByRole('button', { name: 'Yes, leave' }).click();

  await expect(page.getByText('You left the queue')).toBeVisible();
  expect(await owner.api.get(`/queues/${owner.queue.id}/tickets`)).toMatchObject([
    { code: 'A001' },
  ]);
});

test('leaving shows its result while the stream is down', async ({ customer: { page } }) => {
  await page.route('**/events', (route) => route.abort());
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('Offline')).toBeVisible();

  await page.getByRole('button', { name: 'Leave the queue' }).click();
  await page.getByRole('button', { name: 'Yes, leave' }).click();

  await expect(page.getByText('You left the queue')).toBeVisible();
});

test('cancelling the confirmation keeps the ticket', async ({ owner, customer: { page } }) => {
  await page.getByRole('button', { name: 'Leave the queue' }).click();
  await page.getByRole('button', { name: 'Stay in the queue' }).click();

  await expect(page.getByRole('alertdialog')).toBeHidden();
  expect(await owner.api.get(`/queues/${owner.queue.id}/tickets`)).toHaveLength(2);
});

test('offline, the page keeps the ticket, and catches up on reconnecting', async ({ customer }) => {
  const { page } = customer;
  await page.context().setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'A002' })).toBeVisible();
  await customer.callTicket();

  await page.context().setOffline(false);

  await expect(page.getByText("It's your turn!")).toBeVisible();
});
