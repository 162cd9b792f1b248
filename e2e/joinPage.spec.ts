import { addTicket, createOwner, expect, listTickets, SERVER_URL, test } from './support';
import { submitName } from './support/screens';

const createWeekHours = (hours) => [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, ...hours }));
const setPaused = (owner, isPaused) =>
  owner.api.post(`/queues/${owner.queue.id}/pause`, { isPaused });

test('a customer joins with a phone and a priority reason', async ({ owner, openPage }) => {
  const page = await openPage(owner.queue.publicUrl);

  await page.getByLabel('Phone').fill('+55 11 91234-5678');
  await page.getByRole('switch', { name: 'Priority service' }).check();
  await page.getByRole('radio', { name: 'Pregnant' }).check();
  await submitName(page, ' <b>Ana</b>  Lima ');

  await expect(page.getByRole('heading', { name: 'P001' })).toBeVisible();
  await expect(page.getByText('Your ticket, <b>Ana</b> Lima')).toBeVisible();
  expect(await listTickets(owner)).toMatchObject([
    { phone: '11912345678', priorityReason: 'pregnant' },
  ]);
});

test('refused fields get their errors, and the first one gets the focus', async ({
  owner,
  openPage,
}) => {
  const page = await openPage(owner.queue.publicUrl);

  await page.getByLabel('Phone').fill('91234-5678');
  await submitName(page, '   ');

  await expect(page.getByLabel('Your name')).toHaveAccessibleDescription('Enter your name.');
  await expect(page.getByLabel('Your name')).toBeFocused();
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription(/area code is missing/);
});

test("editing a field clears that field's error", async ({ owner, openPage }) => {
  const page = await openPage(owner.queue.publicUrl);
  await submitName(page, '');
  await expect(page.getByText('Enter your name.')).toBeVisible();

  await page.getByLabel('Your name').fill('A');

  await expect(page.getByRole('alert')).toBeHidden();
});

test('priority needs a reason', async ({ owner, openPage }) => {
  const page = await openPage(owner.queue.publicUrl);

  await page.getByRole('switch', { name: 'Priority service' }).check();
  await submitName(page, 'Ana');

  await expect(page.getByRole('alert')).toHaveText('Choose the reason for priority.');
});

test('a retry after a lost response takes one ticket', async ({ owner, openPage }) => {
  const page = await openPage(owner.queue.publicUrl);
  await page.route('**/tickets', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submitName(page, 'Ana');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.getByRole('button', { name: 'Get my ticket' }).click();

  await expect(page.getByRole('heading', { name: 'A001' })).toBeVisible();
  expect(await listTickets(owner)).toHaveLength(1);
});

test('the waiting count is live', async ({ owner, openPage }) => {
  const page = await openPage(owner.queue.publicUrl);
  await expect(page.getByText('Nobody waiting')).toBeVisible();

  await addTicket(owner, { name: 'Bruno' });

  await expect(page.getByText('1 waiting')).toBeVisible();
});

test('reopening the link returns to the open ticket', async ({ owner, openPage }) => {
  const page = await openPage(owner.queue.publicUrl);
  await submitName(page, 'Ana');
  await page.waitForURL('/t/*');

  await page.goto(owner.queue.publicUrl);

  await expect(page.getByText('Your ticket, Ana')).toBeVisible();
});

test('reopening the link after the ticket has ended shows the form', async ({
  owner,
  openPage,
}) => {
  const page = await openPage(owner.queue.publicUrl);
  await submitName(page, 'Ana');
  await page.waitForURL('/t/*');
  const [ticket] = await listTickets(owner);
  await owner.api.post(`/tickets/${ticket.id}/gaveup`, {});

  await page.goto(owner.queue.publicUrl);

  await expect(page.getByRole('heading', { name: 'Join the queue' })).toBeVisible();
});

test('a customer adds another person and can switch between the tickets', async ({
  owner,
  openPage,
}) => {
  const page = await openPage(owner.queue.publicUrl);
  await submitName(page, 'Ana');

  await page.getByRole('link', { name: 'Add another person' }).click();
  await submitName(page, 'Davi');
  await expect(page.getByText('Your ticket, Davi')).toBeVisible();
  await page.getByRole('link', { name: 'A001 · Ana' }).click();

  await expect(page.getByText('Your ticket, Ana')).toBeVisible();
});

test('a pause hides the form and keeps what was typed', async ({ owner, openPage }) => {
  const page = await openPage(owner.queue.publicUrl);
  await page.getByLabel('Your name').fill('Ana');

  await setPaused(owner, true);
  await expect(page.getByRole('heading', { name: 'Queue paused' })).toBeVisible();
  await expect(page.getByLabel('Your name')).toBeHidden();
  await setPaused(owner, false);

  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Ana');
});

test('outside opening hours the page gives the next opening', async ({ openPage }) => {
  const owner = await createOwner({
    openingHours: createWeekHours({ open: '08:00', close: '11:00' }),
  });

  const page = await openPage(owner.queue.publicUrl, { timezoneId: 'Asia/Tokyo' });

  await expect(page.getByText('The queue opens tomorrow at 08:00.')).toBeVisible();
});

test('over lunch the form stays, and says when service resumes', async ({ openPage }) => {
  const hours = { open: '08:00', close: '20:00', lunchStart: '11:00', lunchEnd: '15:00' };
  const owner = await createOwner({ openingHours: createWeekHours(hours) });

  const page = await openPage(owner.queue.publicUrl);

  await expect(page.getByText('service resumes at 15:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get my ticket' })).toBeVisible();
});

test('an unknown link says so', async ({ openPage }) => {
  const page = await openPage('/q/unknown');

  await expect(page.getByRole('heading', { name: 'Link not found' })).toBeVisible();
});

test('a load that fails recovers by itself', async ({ owner, openPage }) => {
  const page = await openPage('about:blank');
  await page.route('**/api/**', (route) => route.abort());
  await page.goto(owner.queue.publicUrl);
  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByRole('heading', { name: 'Join the queue' })).toBeVisible();
});

test('a cold load transfers at most 50 KB, all from this server', async ({ owner, openPage }) => {
  const page = await openPage('about:blank');
  const session = await page.context().newCDPSession(page);
  const origins = new Set();
  let byteCount = 0;
  session.on('Network.requestWillBeSent', ({ request }) =>
    origins.add(new URL(request.url).origin),
  );
  session.on(
    'Network.loadingFinished',
    ({ encodedDataLength }) => (byteCount += encodedDataLength),
  );
  await session.send('Network.enable');

  await page.goto(owner.queue.publicUrl);
  await expect(page.getByText('live', { exact: true })).toBeVisible();

  test.info().annotations.push({ type: 'byteCount', description: String(byteCount) });
  expect(byteCount).toBeGreaterThan(10_000);
  expect(byteCount).toBeLessThanOrEqual(50_000);
  expect([...origins]).toEqual([SERVER_URL]);
});
