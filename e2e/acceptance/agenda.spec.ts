import { DateTime } from 'luxon';

import {
  addTicket,
  expect,
  joinQueue,
  listTickets,
  openArea,
  runManagementCommand,
  test,
} from '../support';
import {
  createAgendaOwner,
  getLocalDate,
  getLocalInstant,
  listAppointments,
} from '../support/agenda';
import { pressButton } from '../support/screens';

async function fillNewBooking(app, customerName: string, time: string): Promise<void> {
  await openArea(app, 'Agenda');
  await pressButton(app, 'New booking');
  await app.getByRole('textbox', { name: 'Customer name' }).fill(customerName);
  await app.getByRole('radio', { name: time }).click();
}

test('acceptance 6: with today blocked, the link shows "No service today" and issues no ticket', async ({
  openApp,
  openPage,
}) => {
  const owner = await createAgendaOwner();
  const app = await openApp(owner);
  await openArea(app, 'Agenda');
  await pressButton(app, 'Blocked days and lunch');
  await pressButton(app, 'Block a day');
  await pressButton(app, 'Block day');
  await expect(app.getByRole('button', { name: 'Unblock' })).toBeVisible();

  const customer = await openPage(owner.queue.publicUrl);

  await expect(customer.getByRole('heading', { name: 'No service today' })).toBeVisible();
  await expect(customer.getByRole('button', { name: 'Get my ticket' })).toBeHidden();
  await expect(joinQueue(owner.queue, { name: 'Ana' })).rejects.toThrow(/409.*day_blocked/);
  expect(await listTickets(owner)).toEqual([]);
});

test('acceptance 7: at its time, a booking is called before the waiting tickets', async ({
  openApp,
}) => {
  test.slow();
  const owner = await createAgendaOwner();
  for (const name of ['Ana', 'Bia', 'Caio']) {
    await addTicket(owner, { name });
  }
  const app = await openApp(owner);
  await fillNewBooking(app, 'Henrique', '14:00');
  await pressButton(app, 'Book');
  await expect(app.getByRole('button', { name: 'Henrique 14:00 · Corte' })).toBeVisible();
  await openArea(app, 'Queue board');
  await pressButton(app, /^Call next/);
  await expect(app.getByRole('button', { name: 'Options for ticket A001' })).toBeVisible();
  const [appointment] = await listAppointments(owner);
  await runManagementCommand('start_appointment', appointment.id);

  await pressButton(app, /^Call next/);

  await expect(app.getByRole('button', { name: 'Options for ticket A004' })).toBeVisible();
  const tickets = await listTickets(owner);
  expect(tickets.map(({ code, name, state }) => `${code} ${name} ${state}`).sort()).toEqual([
    'A001 Ana called',
    'A002 Bia waiting',
    'A003 Caio waiting',
    'A004 Henrique called',
  ]);
});

test('acceptance 8: a weekly booking recurs three weeks later on its weekday and time', async ({
  openApp,
}) => {
  const owner = await createAgendaOwner();
  const app = await openApp(owner);
  await fillNewBooking(app, 'Henrique', '16:00');
  await pressButton(app, /^Repeat/);
  await app.getByRole('radio', { name: 'Every week' }).click();
  await pressButton(app, 'Book');

  for (let weekIndex = 0; weekIndex < 3; weekIndex += 1) {
    await pressButton(app, 'Next week');
  }
  await pressButton(app, 'Henrique 16:00 · Corte');

  const expectedDate = DateTime.fromISO(getLocalDate(owner, 21), { locale: 'en' });
  await expect(app.getByRole('dialog')).toContainText(expectedDate.toFormat('cccc, LLLL d'));
  const starts = (await listAppointments(owner)).map(({ start }) => new Date(start).toISOString());
  expect(starts.slice(0, 4)).toEqual(
    [0, 7, 14, 21].map((dayOffset) => getLocalInstant(owner, '16:00', dayOffset)),
  );
});
