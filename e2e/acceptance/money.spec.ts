import type { Page } from '@playwright/test';

import { addTicket, createOwner, expect, openArea, test } from '../support';
import { createRegisterOwner, openRegister } from '../support/register';
import {
  addWithdrawal,
  changeSaleToCash,
  expectFigure,
  fillNewExpense,
  openFinishSheet,
  pressButton,
} from '../support/screens';

/** Serves Ana, the first in line, who pays R$ 40 for Corte. */
async function serveNextTicket(app: Page, method: string): Promise<void> {
  await pressButton(app, 'Call next · A001');
  await pressButton(app, 'Arrived');
  const sheet = await openFinishSheet(app);
  await sheet.getByRole('checkbox', { name: /Corte/ }).click();
  await sheet.getByRole('radio', { name: method }).click();
  await pressButton(sheet, 'Finish');
  await expect(sheet).toBeHidden();
}

test('acceptance 9: a float of R$ 100, a cash service of R$ 40 and a withdrawal of R$ 30 expect R$ 110', async ({
  openApp,
}) => {
  const owner = await createRegisterOwner();
  await addTicket(owner, { name: 'Ana' });
  const app = await openApp(owner);

  await openArea(app, 'Register');
  await pressButton(app, 'Open register');
  await app.getByLabel('Opening float').fill('R$ 100');
  await pressButton(app, 'Open with this float');
  await expectFigure(app, 'Expected in the drawer', 'R$ 100,00');
  await openArea(app, 'Queue board');
  await serveNextTicket(app, 'Cash');
  await openArea(app, 'Register');
  await addWithdrawal(app, '30');

  await expectFigure(app, 'Expected in the drawer', 'R$ 110,00');
});

test('acceptance 10: R$ 100,00 in three instalments lists 33,34, 33,33 and 33,33 in consecutive months', async ({
  openApp,
}) => {
  const app = await openApp(await createOwner({ modules: { expenses: true } }));
  await openArea(app, 'Expenses');

  await fillNewExpense(app, 'Cadeira', '100,00');
  await pressButton(app, 'Instalments: Single payment');
  await app.getByRole('radio', { name: '3 × R$ 33,33' }).click();
  await pressButton(app, 'Save');

  for (const name of [/1\/3 R\$\s33,34/, /2\/3 R\$\s33,33/, /3\/3 R\$\s33,33/]) {
    await expect(app.getByRole('button', { name })).toContainText('Cadeira');
    await pressButton(app, 'Next month');
  }
  await expect(app.getByText('No expenses this month')).toBeVisible();
});

test('acceptance 11: changing a PIX payment to cash raises the expected drawer by its amount', async ({
  openApp,
}) => {
  const owner = await createRegisterOwner();
  await openRegister(owner);
  await addTicket(owner, { name: 'Ana' });
  const app = await openApp(owner);
  await serveNextTicket(app, 'PIX');
  await openArea(app, 'Register');
  await expectFigure(app, 'Expected in the drawer', 'R$ 100,00');

  await changeSaleToCash(app);

  await expectFigure(app, 'Expected in the drawer', 'R$ 140,00');
});
