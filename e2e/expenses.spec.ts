import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Schemas } from '../common/api/types';
import { getIsoDate } from '../common/format';
import { addMonths, getMonth } from '../common/months';
import {
  createAttendant,
  createOwner,
  expect,
  openArea,
  test as baseTest,
  TIME_ZONE,
  type Owner,
} from './support';
import { fillNewExpense } from './support/screens';

const TODAY = getIsoDate(Date.now(), TIME_ZONE);

const test = baseTest.extend({
  owner: async ({}, provide) =>
    provide(await createOwner({ modules: { agenda: false, register: true, expenses: true } })),
});

function createExpense(owner: Owner, fields: Partial<Schemas['ExpenseCreateRequest']> = {}) {
  return owner.api.post('/expenses', {
    description: 'Aluguel',
    amountCents: 10_000,
    scope: 'business',
    kind: 'fixed',
    method: 'pix',
    instalments: 1,
    firstDue: TODAY,
    ...fields,
  });
}

async function listAmounts(owner: Owner, monthOffset = 0): Promise<number[]> {
  const month = getMonth(addMonths(TODAY, monthOffset));
  const expenses = await owner.api.get<Schemas['Expense'][]>(`/expenses?month=${month}`);
  return expenses.map(({ amountCents }) => amountCents);
}

function getButton(app: Page, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true });
}

test('the summary follows an expense added on another device', async ({ owner, openApp }) => {
  await createExpense(owner);
  const app = await openApp(owner);
  await openArea(app, 'Expenses');
  await expect(app.getByRole('group', { name: 'Out: R$ 100,00' })).toBeVisible();

  await createExpense(owner, { description: 'Mercado', amountCents: 1999, scope: 'personal' });

  await expect(app.getByText('In 0,00 − business 100,00 − personal 19,99')).toBeVisible();
  await expect(app.getByText('− R$ 119,99')).toBeVisible();
});

test('an unreadable amount is explained beside its field', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openArea(app, 'Expenses');

  await fillNewExpense(app, 'Luz', '1,234');
  await getButton(app, 'Save').click();

  await expect(app.getByRole('alert')).toContainText('two digits');
  expect(await listAmounts(owner)).toEqual([]);
});

test('editing one instalment leaves the others', async ({ owner, openApp }) => {
  await createExpense(owner, { instalments: 2 });
  const app = await openApp(owner);
  await openArea(app, 'Expenses');

  await getButton(app, /Aluguel/).click();
  await getButton(app, /Only this instalment/).click();
  await app.getByLabel('Amount', { exact: true }).fill('60');
  await getButton(app, 'Save').click();

  await expect(getButton(app, /Aluguel.*R\$\s60,00/)).toBeVisible();
  expect(await listAmounts(owner, 1)).toEqual([5000]);
});

test('deleting the whole purchase deletes every instalment', async ({ owner, openApp }) => {
  await createExpense(owner, { instalments: 2 });
  const app = await openApp(owner);
  await openArea(app, 'Expenses');
  await getButton(app, /Aluguel/).click();
  await getButton(app, /The whole purchase/).click();
  await app.getByLabel('Description').fill('An unsaved change');

  await getButton(app, 'Delete the whole purchase').click();
  await getButton(app, 'Delete').click();

  await expect(app.getByText('No expenses this month')).toBeVisible();
  expect(await listAmounts(owner, 1)).toEqual([]);
});

test("the previous month's fixed expenses are copied with one tap", async ({ owner, openApp }) => {
  await createExpense(owner, { firstDue: addMonths(TODAY, -1) });
  const app = await openApp(owner);
  await openArea(app, 'Expenses');

  await getButton(app, /Copy fixed expenses/).click();

  await expect(getButton(app, /Aluguel.*R\$\s100,00/)).toBeVisible();
  await expect(getButton(app, /Copy fixed expenses/)).toBeHidden();
});

test('an expense added and edited offline reaches the server once', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openArea(app, 'Expenses');
  await expect(app.getByText('No expenses this month')).toBeVisible();
  await app.context().setOffline(true);

  await fillNewExpense(app, 'Luz', '80');
  await getButton(app, 'Save').click();
  await getButton(app, /Luz.*R\$\s80,00 pending/).click();
  await app.getByLabel('Amount', { exact: true }).fill('85,50');
  await getButton(app, 'Save').click();
  await expect(getButton(app, /Luz.*R\$\s85,50 pending/)).toBeVisible();
  await app.context().setOffline(false);

  await expect(app.getByRole('group', { name: 'Out: R$ 85,50' })).toBeVisible();
  expect(await listAmounts(owner)).toEqual([8550]);
});

test('a month that fails to load can be retried', async ({ owner, openApp }) => {
  await createExpense(owner);
  const app = await openApp(owner);
  await app.route('**/month-summary*', (route) => route.fulfill({ status: 500 }));
  await openArea(app, 'Expenses');
  await expect(getButton(app, 'Try again')).toBeVisible();

  await app.unrouteAll();
  await getButton(app, 'Try again').click();

  await expect(getButton(app, /Aluguel/)).toBeVisible();
});

test('the shared CSV keeps its byte order mark and accents', async ({ owner, openApp }) => {
  await createExpense(owner, { description: '=Água', amountCents: 123_456 });
  const app = await openApp(owner);
  await openArea(app, 'Expenses');
  await getButton(app, 'Export the month').click();

  const downloadPromise = app.waitForEvent('download');
  await getButton(app, /^Expenses Those due/).click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe(`expenses-${getMonth(TODAY)}.csv`);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeff"Due date";.*\r\n.*;"'=Água";.*;"1234,56"\r\n$/,
  );
});

test("an attendant's menu has no expenses or statistics", async ({ owner, openApp }) => {
  const app = await openApp(await createAttendant(owner));

  await getButton(app, 'Open menu').click();

  await expect(app.getByText('Attendant', { exact: true })).toBeVisible();
  await expect(app.getByText(/^(Expenses|Statistics)$/)).toHaveCount(0);
});
