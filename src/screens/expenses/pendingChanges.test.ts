import type { Expense, ExpenseChange } from '../../api/expenses';
import { applyPendingChanges } from './pendingChanges';

const PURCHASE = {
  description: 'Cadeira',
  amountCents: 10_000,
  scope: 'business',
  kind: 'variable',
  method: 'credit',
  instalments: 3,
  firstDue: '2027-01-31',
} as const;

const SECOND_INSTALMENT: Expense = {
  ...PURCHASE,
  id: 'second',
  groupId: 'chair',
  amountCents: 3333,
  totalCents: 10_000,
  instalmentNo: 2,
  dueDate: '2027-02-28',
};

const CREATION: ExpenseChange = { type: 'create', body: { ...PURCHASE, id: 'chair' } };

function listFebruary(expenses: Expense[], ...changes: ExpenseChange[]) {
  return applyPendingChanges(expenses, changes, '2027-02');
}

test('a pending purchase lists the instalment that falls in the month', () => {
  expect(listFebruary([], CREATION)).toMatchObject([
    { instalmentNo: 2, amountCents: 3333, dueDate: '2027-02-28', isPending: true },
  ]);
});

test('a pending purchase that the server already has is listed once', () => {
  expect(listFebruary([SECOND_INSTALMENT], CREATION)).toHaveLength(1);
});

test('a new total splits a pending purchase again', () => {
  const edit: ExpenseChange = { type: 'editGroup', groupId: 'chair', body: { amountCents: 600 } };

  expect(listFebruary([], CREATION, edit)).toMatchObject([{ amountCents: 200, totalCents: 600 }]);
});

test("renaming a purchase keeps its instalment's amount", () => {
  const body = { description: 'Poltrona' };

  expect(
    listFebruary([{ ...SECOND_INSTALMENT, amountCents: 4000 }], {
      type: 'editGroup',
      groupId: 'chair',
      body,
    }),
  ).toMatchObject([{ description: 'Poltrona', amountCents: 4000 }]);
});

test('a new first due date lists the instalment that then falls in the month', () => {
  const body = { firstDue: '2027-02-10' };

  expect(
    listFebruary([SECOND_INSTALMENT], { type: 'editGroup', groupId: 'chair', body }),
  ).toMatchObject([{ instalmentNo: 1, amountCents: 3334, dueDate: '2027-02-10' }]);
});

test("editing an instalment's amount changes the purchase's total", () => {
  const body = { amountCents: 4000 };

  expect(
    listFebruary([SECOND_INSTALMENT], { type: 'editInstalment', id: 'second', body }),
  ).toMatchObject([{ amountCents: 4000, totalCents: 10_667, isPending: true }]);
});

test.each<[string, ExpenseChange]>([
  ['moved to March', { type: 'editInstalment', id: 'second', body: { dueDate: '2027-03-01' } }],
  ['deleted', { type: 'deleteInstalment', id: 'second' }],
  ['deleted with its purchase', { type: 'deleteGroup', groupId: 'chair' }],
])('an instalment that is %s leaves the list', (_description, change) => {
  expect(listFebruary([SECOND_INSTALMENT], change)).toEqual([]);
});
