import type { Schemas } from '../common/api/types';
import {
  addTicket,
  callNextTicket,
  createAttendant,
  expect,
  openArea,
  readPairingCode,
  recordSpeech,
  runManagementCommand,
  startDisplayMode,
  test,
} from './support';

test('the owner pairs a TV by its code, and revokes it', async ({ owner, openApp, openPage }) => {
  const [app, tv] = await Promise.all([openApp(owner), openPage('/tv')]);
  await openArea(app, 'TV and station');

  await app.getByRole('button', { name: 'Connect a screen' }).click();
  await app.getByLabel('Code on the screen').fill((await readPairingCode(tv)).toLowerCase());
  await app.getByLabel('Name (optional)').fill('Recepção');
  await app.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(tv.getByText('Barbearia do Zé')).toBeVisible();

  await app.getByRole('button', { name: 'Disconnect Recepção' }).click();
  await app.getByRole('button', { name: 'Disconnect', exact: true }).click();
  await expect(tv.getByText('Connect this TV panel')).toBeVisible();
  await expect(app.getByText('No screen connected')).toBeVisible();
});

test('TV mode announces a call once, in codes-only mode with no name', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await openArea(app, 'TV and station');
  await app.getByRole('switch', { name: 'Show codes only' }).click();
  await expect.poll(() => owner.api.get('/business')).toMatchObject({ displayCodesOnly: true });
  await startDisplayMode(app, /Open as a TV panel/);
  await expect(app.getByText('Welcome!')).toBeVisible();
  const sentences = await recordSpeech(app);

  await addTicket(owner, { name: 'Rafael Vasconcelos' });
  await callNextTicket(owner);

  await expect(app.getByText('A001')).toBeVisible();
  await expect.poll(() => sentences).toEqual(['Ticket A, zero, zero, one. Balcão.']);
  await expect(app.getByText('Rafael')).toHaveCount(0);
});

test('TV mode survives a restart, stops with the trial, and ends with its PIN', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await startDisplayMode(app, /Open as a TV panel/);
  await expect(app.getByText('Welcome!')).toBeVisible();

  await app.reload();
  await expect(app.getByText('Welcome!')).toBeVisible();
  await runManagementCommand('end_trial', owner.email);
  await expect(app.getByText('Queue unavailable')).toBeVisible();

  await app.getByRole('button', { name: 'Back to the queue board' }).click();
  await app.getByLabel('4-digit PIN').fill('4821');
  await app.getByRole('button', { name: 'Unlock' }).click();
  await expect(app.getByRole('button', { name: 'Call next' })).toBeVisible();
  await expect.poll(() => owner.api.get('/displays')).toEqual([]);
});

test("an attendant's station mode issues a station ticket, and clears itself", async ({
  owner,
  openApp,
}) => {
  const app = await openApp(await createAttendant(owner));
  await startDisplayMode(app, /Open as a station/);
  const nameField = app.getByLabel('Your name');
  await nameField.fill('Ana');
  await app.clock.install();

  await app.getByRole('button', { name: 'Get my ticket' }).click();

  await expect(app.getByText('A001')).toBeVisible();
  expect(
    await owner.api.get<Schemas['Ticket'][]>(`/queues/${owner.queue.id}/tickets`),
  ).toMatchObject([{ name: 'Ana', source: 'station' }]);
  await app.clock.runFor(16_000);
  await nameField.fill('Mar', { timeout: 5_000 });
  await app.clock.runFor(31_000);
  await expect(nameField).toHaveValue('', { timeout: 5_000 });
});
