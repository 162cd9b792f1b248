import type { Schemas } from '../common/api/types';
import { addTicket, createAttendant, expect, test } from './support';

test('a ticket added offline reaches the server when the network returns', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await expect(app.getByText('Nobody waiting')).toBeVisible();
  await app.context().setOffline(true);

  await app.getByRole('button', { name: 'Add ticket' }).click();
  await app.getByLabel('Name', { exact: true }).fill('Ana');
  await app.getByRole('button', { name: 'Add to the queue' }).click();
  await expect(
    app.getByRole('button', { name: 'Offline · 1 entry waiting to be sent' }),
  ).toBeVisible();
  await app.context().setOffline(false);

  await expect(app.getByRole('button', { name: /A001 Ana/ })).toBeVisible();
  expect(await owner.api.get(`/queues/${owner.queue.id}/tickets`)).toHaveLength(1);
});

test('a double tap on Call next calls one person', async ({ owner, openApp }) => {
  await addTicket(owner, { name: 'Ana' });
  await addTicket(owner, { name: 'Bia' });
  const app = await openApp(owner);

  await app.getByRole('button', { name: 'Call next · A001' }).dblclick();

  await expect(app.getByRole('button', { name: 'Call next · A002' })).toBeEnabled();
  expect(await owner.api.get(`/queues/${owner.queue.id}/tickets`)).toMatchObject([
    { code: 'A001', state: 'called' },
    { code: 'A002', state: 'waiting' },
  ]);
});

test('undoing a gave-up restores the exact order', async ({ owner, openApp }) => {
  for (const name of ['Ana', 'Bia', 'Caio']) {
    await addTicket(owner, { name });
  }
  const app = await openApp(owner);
  const codes = app.getByText(/^A\d{3}$/);
  await app.getByRole('button', { name: /A002 Bia/ }).click();
  await app.getByRole('button', { name: 'Gave up' }).click();
  await expect(codes).toHaveText(['A001', 'A003']);

  await app.getByRole('button', { name: 'Undo' }).click();

  await expect(codes).toHaveText(['A001', 'A002', 'A003']);
});

test("a removed attendant's open board returns to sign-in", async ({ owner, openApp }) => {
  const attendant = await createAttendant(owner);
  const { member } = await attendant.api.get<Schemas['Session']>('/auth/session');
  const app = await openApp(attendant);
  await expect(app.getByText('Nobody waiting')).toBeVisible();

  await owner.api.delete(`/members/${member?.uid}`);

  await expect(app.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
