import { addTicket, createAttendant, expect, openArea, pairDisplay, test } from './support';

test('a topic shows its photo and leads to its screen', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openArea(app, 'Help');

  await app.getByRole('button', { name: 'Share your queue' }).click();

  const photo = app.getByRole('img', { name: 'The QR code of the Corte queue' });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 720);
  await app.getByRole('button', { name: 'Open QR code and link' }).click();
  await expect(app.getByRole('button', { name: 'Print the poster' })).toBeVisible();
});

test("the checklist ticks the steps that the server's data completes", async ({
  owner,
  openApp,
  openPage,
}) => {
  await pairDisplay(owner, await openPage('/tv'));
  await createAttendant(owner);

  const app = await openApp(owner);

  await expect(app.getByText('2 of 4 done')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Pair a TV Done' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Invite the team Done' })).toBeVisible();
});

test('printing the poster ticks its step', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await app.getByRole('button', { name: 'Print the QR code' }).click();

  await app.getByRole('button', { name: 'Print the poster' }).click();
  await openArea(app, 'Queue board');

  await expect(app.getByRole('button', { name: 'Print the QR code Done' })).toBeVisible();
});

test('the checklist leaves the board when a customer joins', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await expect(app.getByText('0 of 4 done')).toBeVisible();
  await expect(app.getByText('Nobody waiting')).toBeInViewport();

  await addTicket(owner, { name: 'Ana' });

  await expect(app.getByText('First steps')).toBeHidden();
});
