import { addTicket, expect, test } from './support';
import {
  createAgendaOwner,
  createAppointment,
  getLocalDate,
  getLocalInstant,
  listAppointments,
} from './support/agenda';
import { openArea } from './support/navigation';
import { pressButton } from './support/screens';

test('a weekly booking reports its skipped dates', async ({ openApp }) => {
  const owner = await createAgendaOwner();
  await createAppointment(owner, {
    customerName: 'Ana',
    start: getLocalInstant(owner, '16:00', 14),
  });
  await owner.api.post('/blocked-days', { date: getLocalDate(owner, 28) });
  const app = await openApp(owner);
  await openArea(app, 'Agenda');

  await pressButton(app, 'New booking');
  await app.getByRole('textbox', { name: 'Customer name' }).fill('Henrique');
  await app.getByRole('radio', { name: '16:00' }).click();
  await pressButton(app, /^Repeat/);
  await app.getByRole('radio', { name: 'Every week' }).click();
  await pressButton(app, 'Book');

  await expect(app.getByText('Some dates were skipped')).toBeVisible();
  await expect(app.getByText(/^\w+day, \w+ \d+$/)).toHaveCount(2);
});

test('moving this and following occurrences leaves the earlier one', async ({ openApp }) => {
  const owner = await createAgendaOwner();
  const start = getLocalInstant(owner, '16:00');
  await createAppointment(owner, { customerName: 'Henrique', start, recurrence: 7 });
  const app = await openApp(owner);
  await openArea(app, 'Agenda');
  await pressButton(app, 'Next week');

  await pressButton(app, /^Henrique/);
  await pressButton(app, 'Edit or move');
  await app.getByRole('radio', { name: 'This and following' }).click();
  await app.getByRole('radio', { name: '09:30' }).click();
  await pressButton(app, 'Save');

  await expect(app.getByRole('button', { name: 'Henrique 09:30 · Corte' })).toBeVisible();
  const starts = (await listAppointments(owner)).map((item) => new Date(item.start).toISOString());
  expect(starts.slice(0, 3)).toEqual([
    start,
    getLocalInstant(owner, '09:30', 7),
    getLocalInstant(owner, '09:30', 14),
  ]);
});

test('a cancelled booking leaves the week view', async ({ openApp }) => {
  const owner = await createAgendaOwner();
  await createAppointment(owner, {
    customerName: 'Henrique',
    start: getLocalInstant(owner, '16:00'),
  });
  const app = await openApp(owner);
  await openArea(app, 'Agenda');
  await app.getByRole('radio', { name: 'Week' }).click();

  await pressButton(app, /^Henrique/);
  await pressButton(app, 'Cancel booking');
  await pressButton(app, 'Yes, cancel');

  await expect(app.getByText('Booking cancelled')).toBeVisible();
  await expect(app.getByRole('button', { name: /^Henrique 16:00/ })).toBeHidden();
});

test('a checked-in customer is scheduled on the board, after walk-ins', async ({ openApp }) => {
  const owner = await createAgendaOwner();
  await createAppointment(owner, {
    customerName: 'Henrique',
    start: getLocalInstant(owner, '16:00'),
  });
  const app = await openApp(owner);
  await openArea(app, 'Agenda');

  await pressButton(app, /^Henrique/);
  await pressButton(app, 'Check in');
  await expect(app.getByText('Henrique is in the queue with ticket A001')).toBeVisible();
  await addTicket(owner, { name: 'Bruno' });

  await app.reload();
  await expect(app.getByRole('heading', { name: 'Scheduled · 1' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Call next · A002' })).toBeVisible();
});

test('a blocked day closes the counter, and unblocking it reopens the link', async ({
  openApp,
  openPage,
}) => {
  const owner = await createAgendaOwner();
  await owner.api.post('/blocked-days', { date: getLocalDate(owner) });
  const customer = await openPage(owner.queue.publicUrl);
  await expect(customer.getByRole('heading', { name: 'No service today' })).toBeVisible();
  const app = await openApp(owner);
  await expect(app.getByRole('button', { name: 'Add ticket' })).toBeDisabled();

  await pressButton(app, 'Unblock');

  await expect(customer.getByRole('button', { name: 'Get my ticket' })).toBeVisible();
});
