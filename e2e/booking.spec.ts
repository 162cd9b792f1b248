import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { findSeriousViolations } from './support/accessibility';
import {
  createAgendaOwner,
  createAppointment,
  getLocalDate,
  getLocalInstant,
  listAppointments,
} from './support/agenda';
import { openArea } from './support/navigation';

const getTime = (page: Page, time: string) => page.getByRole('radio', { name: time });

async function fillBooking(page: Page, time: string, name: string) {
  await getTime(page, time).check();
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
}

const submitBooking = (page: Page) => page.getByRole('button', { name: 'Confirm booking' }).click();

test('a customer books from the join page, which alerts the app', async ({ openApp, openPage }) => {
  const owner = await createAgendaOwner();
  const app = await openApp(owner);
  await expect(app.getByText('Nobody waiting')).toBeVisible();
  const customer = await openPage(owner.queue.publicUrl);

  await customer.getByRole('link', { name: 'Rather book a time?' }).click();
  await fillBooking(customer, '16:00', 'Gustavo');
  expect(await findSeriousViolations(customer)).toEqual([]);
  await submitBooking(customer);

  await expect(app.getByText('New booking by link')).toBeVisible();
  await expect(customer.getByRole('heading', { name: "You're booked" })).toBeVisible();
});

test('a customer downloads the calendar file, then cancels', async ({ openPage }) => {
  const owner = await createAgendaOwner();
  const start = getLocalInstant(owner, '16:00');
  const { bookingUrl } = await createAppointment(owner, { customerName: 'Gustavo', start });
  const customer = await openPage(bookingUrl);

  const download = customer.waitForEvent('download');
  await customer.getByRole('link', { name: 'Add to my calendar' }).click();
  expect((await download).suggestedFilename()).toBe('chamae.ics');
  await customer.getByRole('button', { name: 'Cancel booking' }).click();
  await customer.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(customer.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
});

test('the loser of a slot gets fresh slots and keeps the form', async ({ openPage }) => {
  const owner = await createAgendaOwner();
  const customer = await openPage(`${owner.queue.publicUrl}/book`);
  await fillBooking(customer, '14:15', 'Gustavo');
  await createAppointment(owner, { customerName: 'Ana', start: getLocalInstant(owner, '14:00') });

  await submitBooking(customer);

  await expect(customer.getByRole('alert')).toContainText('That time has just been taken');
  await expect(getTime(customer, '14:15')).toBeHidden();
  await expect(getTime(customer, '14:30')).toBeVisible();
  await expect(customer.getByRole('textbox', { name: 'Your name' })).toHaveValue('Gustavo');
});

test('a retry after a lost response confirms the one booking', async ({ openPage }) => {
  const owner = await createAgendaOwner();
  const customer = await openPage(`${owner.queue.publicUrl}/book`);
  await fillBooking(customer, '16:00', 'Gustavo');
  await customer.route('**/appointments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await submitBooking(customer);
  await expect(customer.getByRole('alert')).toContainText('No connection');

  await submitBooking(customer);

  await expect(customer.getByRole('heading', { name: "You're booked" })).toBeVisible();
  expect(await listAppointments(owner)).toHaveLength(1);
});

test('a Manaus booking from São Paulo shows 14:00 everywhere', async ({ openApp, openPage }) => {
  const owner = await createAgendaOwner({ timezone: 'America/Manaus' });
  const device = { timezoneId: 'America/Sao_Paulo' };
  // With today blocked, the page offers tomorrow, whatever the time in Manaus is.
  await owner.api.post('/blocked-days', { date: getLocalDate(owner) });
  const customer = await openPage(`${owner.queue.publicUrl}/book`, device);

  await fillBooking(customer, '14:00', 'Gustavo');
  await submitBooking(customer);

  await expect(customer.getByRole('heading', { name: "You're booked" })).toBeVisible();
  await expect(customer.getByText('14:00')).toBeVisible();
  const tomorrow = getLocalDate(owner, 1);
  expect(await listAppointments(owner)).toMatchObject([{ start: `${tomorrow}T18:00:00Z` }]);
  const app = await openApp(owner, device);
  await openArea(app, 'Agenda');
  await app.getByRole('button', { name: 'Go to a date' }).click();
  await app.getByLabel('date', { exact: true }).fill(tomorrow);
  await app.getByRole('button', { name: 'Confirm' }).click();
  await expect(app.getByText('14:00 · Corte · by link')).toBeVisible();
});

test('with the module off, the booking page says so', async ({ openPage, owner }) => {
  const customer = await openPage(`${owner.queue.publicUrl}/book`);

  await expect(customer.getByRole('heading', { name: 'Booking unavailable' })).toBeVisible();
});
