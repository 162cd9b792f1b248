import { getIsoDate } from '../common/format';
import {
  addTicket,
  callNextTicket,
  expect,
  openArea,
  runManagementCommand,
  test,
  TIME_ZONE,
  type Owner,
} from './support';

const DAY_MS = 86_400_000;

async function callNewTicket(owner: Owner, ...actions: string[]): Promise<void> {
  await addTicket(owner, { name: 'Ana' });
  const { id } = await callNextTicket(owner);
  for (const action of actions) {
    await owner.api.post(`/tickets/${id}/${action}`, {});
  }
}

async function addPastDays(owner: Owner, dayCount: number): Promise<void> {
  await owner.api.post('/services', { name: 'Corte', priceCents: 4000, durationMin: 30 });
  await runManagementCommand('add_history', owner.email, `--day-count=${dayCount}`);
}

test("today's figures follow the queue", async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openArea(app, 'Statistics');
  await expect(app.getByText('No tickets on this day')).toBeVisible();

  await callNewTicket(owner, 'arrived', 'finish');
  await callNewTicket(owner, 'arrived', 'finish');
  await callNewTicket(owner, 'noshow');

  await expect(app.getByRole('group', { name: 'No-shows: 1' })).toBeVisible();
  await expect(app.getByRole('group', { name: 'Served: 2' })).toBeVisible();
  await expect(app.getByRole('img', { name: 'Marcos: 2' })).toBeVisible();
  await expect(app.getByRole('img', { name: /:00: \d arrival/ }).first()).toBeVisible();
});

test('with the register off, "By service" explains why it is empty', async ({ owner, openApp }) => {
  await callNewTicket(owner, 'arrived', 'finish');
  const app = await openApp(owner);

  await openArea(app, 'Statistics');

  await expect(app.getByText(/With the register off, only bookings/)).toBeVisible();
});

test('an earlier day opens from the history list', async ({ owner, openApp }) => {
  await addPastDays(owner, 1);
  const app = await openApp(owner);
  await openArea(app, 'Statistics');

  await app.getByRole('button', { name: /\d+ served · average wait/ }).click();

  await expect(app.getByRole('heading', { name: 'Traffic by hour' })).toBeVisible();
});

test('an earlier day opens from the date picker', async ({ owner, openApp }) => {
  await addPastDays(owner, 1);
  const app = await openApp(owner);
  await openArea(app, 'Statistics');

  await app.getByRole('button', { name: 'Pick the day: Today' }).click();
  await app.getByLabel('date', { exact: true }).fill(getIsoDate(Date.now() - DAY_MS, TIME_ZONE));
  await app.getByRole('button', { name: 'Confirm' }).click();

  await expect(app.getByRole('img', { name: /^Corte: \d+$/ })).toBeVisible();
});

test('scrolling the history loads the days past the first page', async ({ owner, openApp }) => {
  await addPastDays(owner, 33);
  const app = await openApp(owner);
  await openArea(app, 'Statistics');
  const days = app.getByRole('button', { name: /\d+ served/ });

  await expect(async () => {
    await days.last().scrollIntoViewIfNeeded();
    expect(await days.count()).toBe(33);
  }).toPass();
});
