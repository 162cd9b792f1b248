import { createAttendant, expect, test } from './support';
import { openArea } from './support/navigation';
import { addSale, createRegisterOwner, getCurrentRegister, openRegister } from './support/register';
import { addWithdrawal, changeSaleToCash, expectFigure } from './support/screens';

test('an edit after closing recomputes the difference and is marked', async ({ openApp }) => {
  const owner = await createRegisterOwner();
  await openRegister(owner);
  await addSale(owner, 'pix');
  const app = await openApp(owner);
  await openArea(app, 'Register');
  await app.getByRole('button', { name: 'Close register' }).click();
  await app.getByLabel('Counted amount').fill('140');
  await app.getByRole('button', { name: 'Confirm closing' }).click();
  await expectFigure(app, 'Difference', 'R$ 40,00 over');

  await changeSaleToCash(app);

  await expectFigure(app, 'Expected at closing', 'R$ 140,00');
  await expectFigure(app, 'Difference', 'The drawer matches');
  await expect(app.getByText('Edited after closing')).toBeVisible();
  await expect(app.getByText('Marcos changed A001')).toBeVisible();
  await expect(app.getByText('PIX → Cash')).toBeVisible();
});

test('a withdrawal and an edit made offline are sent on reconnection', async ({ openApp }) => {
  const owner = await createRegisterOwner();
  await openRegister(owner);
  await addSale(owner, 'pix');
  const app = await openApp(owner);
  await openArea(app, 'Register');
  await expectFigure(app, 'Expected in the drawer', 'R$ 100,00');
  await app.context().setOffline(true);

  await addWithdrawal(app, '50');
  await app.getByRole('button', { name: /Withdrawal to be sent/ }).click();
  await app.getByLabel('Amount').fill('30');
  await app.getByRole('button', { name: 'Save' }).click();
  await changeSaleToCash(app);
  await expect(app.getByText("The totals don't include 3 entries")).toBeVisible();
  await app.context().setOffline(false);

  await expectFigure(app, 'Expected in the drawer', 'R$ 110,00');
  expect((await getCurrentRegister(owner)).cashMoves).toMatchObject([{ amountCents: 3000 }]);
});

test('a payment is deleted from a past register', async ({ openApp }) => {
  const owner = await createRegisterOwner();
  const { id } = await openRegister(owner);
  await addSale(owner, 'cash');
  await owner.api.post(`/register/${id}/close`, { countedCents: 10000 });
  await openRegister(owner);
  const app = await openApp(owner);
  await openArea(app, 'Register');
  await app.getByRole('button', { name: 'More options' }).click();
  await app.getByRole('button', { name: 'Past registers' }).click();
  await app.getByRole('button', { name: /R\$\s40,00 short/ }).click();

  await app.getByRole('button', { name: /Corte.*Ana · Cash/ }).click();
  await app.getByRole('button', { name: 'Delete' }).click();
  await app.getByRole('button', { name: 'Delete entry' }).click();

  await expect(app.getByText('Marcos deleted A001')).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('button', { name: /edited The drawer matches/ })).toBeVisible();
});

test("an attendant's menu has no register", async ({ openApp }) => {
  const app = await openApp(await createAttendant(await createRegisterOwner()));

  await app.getByRole('button', { name: 'Open menu' }).click();

  await expect(app.getByText('Bruna')).toBeInViewport();
  await expect(app.getByRole('button', { name: 'Register' })).toBeHidden();
});
