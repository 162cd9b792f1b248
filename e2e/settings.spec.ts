import type { Page } from '@playwright/test';

import type { Schemas } from '../common/api/types';
import { anonymousApi, createAttendant, expect, signUp, test } from './support';
import { openArea } from './support/navigation';

async function openSetting(app: Page, label: string): Promise<void> {
  await openArea(app, 'Settings');
  await app.getByRole('button', { name: label }).click();
}

async function pickTime(app: Page, label: string, time: string): Promise<void> {
  await app
    .getByRole('button', { name: `${label}:` })
    .last()
    .click();
  await app.getByLabel('time', { exact: true }).fill(time);
  await app.getByRole('button', { name: 'Confirm' }).click();
}

test('the drawer follows the module switches', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openArea(app, 'Settings');

  await app.getByRole('switch', { name: 'Expenses' }).click();

  await app.getByRole('button', { name: 'Open menu' }).click();
  await expect(app.getByRole('button', { name: 'Expenses', exact: true })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Register', exact: true })).toBeHidden();
});

test("the owner changes the business's name, colour, logo and zone", async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openSetting(app, 'Business details');

  await app.getByLabel('Business name').fill('Studio Aurora');
  await app.getByLabel('Colour code').fill('1D4ED8');
  const fileChooser = app.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose image' }).click();
  await (await fileChooser).setFiles('web/public/icon-192.png');
  await app.getByRole('button', { name: 'Time zone:' }).click();
  await app.getByRole('radio', { name: 'Acre' }).click();
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(app.getByText('Changes saved')).toBeVisible();
  expect(await owner.api.get('/business')).toMatchObject({
    name: 'Studio Aurora',
    colorHex: '#1d4ed8',
    logoUrl: expect.stringContaining('.png'),
    timezone: 'America/Rio_Branco',
  });
});

test('one form sets weekdays with lunch and an overnight Saturday', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openSetting(app, 'Opening hours');

  await app.getByRole('button', { name: 'Set hours' }).click();
  await app.getByRole('switch', { name: 'Lunch break' }).click();
  await app.getByRole('button', { name: 'Add a day with other hours' }).click();
  await pickTime(app, 'Opens', '18:00');
  await pickTime(app, 'Closes', '02:00');
  await expect(app.getByText('Closes at 02:00 on the next day.')).toBeVisible();
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(app.getByText('Mon–Fri · 09:00–18:00 Sat · 18:00–02:00')).toBeVisible();
  const { openingHours } = await owner.api.get<Schemas['Business']>('/business');
  expect(openingHours.slice(4)).toEqual([
    { weekday: 5, open: '09:00', close: '18:00', lunchStart: '12:00', lunchEnd: '13:00' },
    { weekday: 6, open: '18:00', close: '02:00', lunchStart: null, lunchEnd: null },
  ]);
});

test('a lunch outside the hours is explained until it is corrected', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  const error = app.getByText('Start after 14:00 and before 18:00.');
  await openSetting(app, 'Opening hours');
  await app.getByRole('button', { name: 'Set hours' }).click();
  await app.getByRole('switch', { name: 'Lunch break' }).click();
  await pickTime(app, 'Opens', '14:00');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(error).toBeVisible();

  await pickTime(app, 'Opens', '08:00');

  await expect(error).toBeHidden();
  await expect(app.getByText('Check the fields marked in red.')).toBeHidden();
});

test('an invited attendant appears in the team, and uses up the invite', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await openSetting(app, 'Team');
  await app.getByRole('button', { name: 'Invite an attendant' }).click();
  const code = app.getByRole('dialog').getByText(/^\w{5}-\w{5}$/);
  const inviteCode = await code.innerText();
  await app.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(app.getByText('Pending invites')).toBeVisible();

  await signUp({ displayName: 'Bruna', inviteCode });

  await expect(app.getByRole('button', { name: 'Remove Bruna' })).toBeVisible();
  await expect(app.getByText('Pending invites')).toBeHidden();
});

test('a revoked invite admits nobody', async ({ owner, openApp }) => {
  const { inviteCode } = await owner.api.post<Schemas['Invite']>('/invites');
  const app = await openApp(owner);
  await openSetting(app, 'Team');

  await app.getByRole('button', { name: inviteCode }).click();
  await app.getByRole('button', { name: 'Revoke invite' }).click();

  await expect(app.getByText(inviteCode)).toHaveCount(0);
  await expect(signUp({ inviteCode })).rejects.toThrow('invalid_invite');
});

test("removing an attendant signs the attendant's device out", async ({ owner, openApp }) => {
  const attendantApp = await openApp(await createAttendant(owner));
  const app = await openApp(owner);
  await openSetting(app, 'Team');

  await app.getByRole('button', { name: 'Remove Bruna' }).click();
  await app.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(app.getByText('Bruna')).toHaveCount(0);
  await expect(attendantApp.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('changing the password needs the current one', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openSetting(app, 'Change password');
  const submitButton = app.getByRole('button', { name: 'Save new password' });
  await app.getByLabel('New password').fill('navalha-afiada-7');
  await app.getByLabel('Current password').fill('senha-errada');
  await submitButton.click();
  await expect(app.getByText('Wrong password.')).toBeVisible();

  await app.getByLabel('Current password').fill(owner.password);
  await submitButton.click();

  await expect(submitButton).toBeHidden();
  expect(
    await anonymousApi.post('/auth/session', { email: owner.email, password: 'navalha-afiada-7' }),
  ).toHaveProperty('token');
});

test("deleting the owner's account deletes the business", async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openSetting(app, 'Delete account');

  await app.getByLabel('Current password').fill(owner.password);
  await app.getByRole('button', { name: 'Delete for good' }).click();

  await expect(app.getByText('Account deleted')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(anonymousApi.get(`/public/queues/${owner.queue.publicSlug}`)).rejects.toThrow('404');
});
