import {
  addTicket,
  callNextTicket,
  createOwner,
  createQueue,
  expect,
  pairDisplay,
  readPairingCode,
  recordSpeech,
  runManagementCommand,
  test,
} from './support';
import { findSeriousViolations } from './support/accessibility';
import { createRestartableServer } from './support/restartableServer';

test.use({ viewport: { width: 1280, height: 720 } });

test('a paired TV shows and speaks a call, with the first name only', async ({
  owner,
  openPage,
}) => {
  await addTicket(owner, { name: 'Rafael Vasconcelos' });
  await addTicket(owner, { name: 'Bruno Albuquerque' });
  const tv = await openPage('/tv');
  await pairDisplay(owner, tv);
  const sentences = await recordSpeech(tv);

  await callNextTicket(owner);

  await expect(tv.getByRole('status')).toHaveText(/^Calling now\s*A001\s*Rafael\s*Balcão$/);
  await expect(tv.getByRole('list', { name: 'Next' })).toHaveText('A002 Bruno');
  await expect.poll(() => sentences).toEqual(['Ticket A, zero, zero, one. Rafael. Balcão.']);
});

test('one key of the remote control turns the sound on', async ({ owner, openPage }) => {
  const tv = await openPage('/tv');
  await pairDisplay(owner, tv);
  await expect(tv.getByText('Press OK or tap to turn on sound')).toBeVisible();

  await tv.keyboard.press('Enter');

  await expect(tv.getByText('Press OK or tap to turn on sound')).toBeHidden();
});

test('a TV stays paired across a reload, until it is revoked', async ({ owner, openPage }) => {
  const tv = await openPage('/tv');
  const display = await pairDisplay(owner, tv);
  await tv.reload();
  await expect(tv.getByText('Nobody waiting')).toBeVisible();

  await owner.api.delete(`/displays/${display.id}`);

  await expect(tv.getByText('Connect this TV panel')).toBeVisible();
  await pairDisplay(owner, tv);
});

test('an expired pairing code renews itself', async ({ owner, openPage }) => {
  const tv = await openPage('/tv');
  const firstCode = await readPairingCode(tv);

  await runManagementCommand(
    'shell',
    '--command',
    `PairingRequest.objects.filter(user_code="${firstCode}").update(expires_at="2000-01-01T00:00Z")`,
  );

  await expect(tv.getByText(firstCode)).toBeHidden();
  await pairDisplay(owner, tv);
});

test('switching to codes only removes the names from a running TV', async ({ owner, openPage }) => {
  await addTicket(owner, { name: 'Rafael' });
  const tv = await openPage('/tv');
  await pairDisplay(owner, tv);
  await expect(tv.getByRole('list', { name: 'Next' })).toHaveText('A001 Rafael');

  await owner.api.patch('/business', { displayCodesOnly: true });

  await expect(tv.getByRole('list', { name: 'Next' })).toHaveText('A001');
});

test('with several queues a call names its queue, and the lists take turns', async ({
  owner,
  openPage,
}) => {
  const beardQueue = await createQueue(owner, 'Barba');
  await addTicket(owner, { name: 'Caio' }, beardQueue);
  await callNextTicket(owner, beardQueue);
  const tv = await openPage('/tv');

  await pairDisplay(owner, tv);

  await expect(tv.getByText('Calling now · Barba')).toBeVisible();
  await expect(tv.getByRole('img', { name: 'QR code of the queue Corte' })).toBeVisible();
  await expect(tv.getByRole('img', { name: 'QR code of the queue Barba' })).toBeVisible();
});

test('a TV says that it is stale, and recovers from a server restart', async ({
  owner,
  openPage,
}) => {
  test.slow();
  const server = await createRestartableServer();
  try {
    await server.start();
    await addTicket(owner, { name: 'Rafael' });
    const tv = await openPage(`${server.url}/tv`);
    await pairDisplay(owner, tv);

    await server.kill();
    await expect(tv.getByRole('alert')).toHaveText(/^Offline · updated at \d\d:\d\d$/);
    await callNextTicket(owner);
    await server.start();

    await expect(tv.getByRole('status')).toContainText('A001', { timeout: 45_000 });
    await expect(tv.getByRole('alert')).toBeHidden();
  } finally {
    await server.kill();
  }
});

test('a TV stops when the trial ends, and returns on renewal', async ({ owner, openPage }) => {
  const tv = await openPage('/tv');
  await pairDisplay(owner, tv);

  await runManagementCommand('end_trial', owner.email);
  await expect(tv.getByText('Queue unavailable')).toBeVisible();
  await owner.api.post('/subscription', { status: 'active', expiresAt: '2099-01-01T00:00:00Z' });

  await expect(tv.getByText('Nobody waiting')).toBeVisible({ timeout: 45_000 });
});

test('the TV has no serious axe violation with a pale brand colour', async ({ openPage }) => {
  const owner = await createOwner({ colorHex: '#fef08a' });
  await addTicket(owner, { name: 'Rafael' });
  await callNextTicket(owner);
  await addTicket(owner, { name: 'Lúcia', priority: true });
  const tv = await openPage('/tv');
  await readPairingCode(tv);
  expect(await findSeriousViolations(tv)).toEqual([]);

  await pairDisplay(owner, tv);

  expect(await findSeriousViolations(tv)).toEqual([]);
});
