import type { Schemas } from '../../../common/api/types';
import { getMonth } from '../../../common/months';
import type { Expense, ExpenseChange } from '../../api/expenses';
import { planInstalments } from './instalments';

export interface ListedExpense extends Expense {
  /** A change to it waits in the outbox. */
  isPending?: boolean;
  /** The server has yet to assign its id, so only its group can be changed. */
  hasProvisionalId?: boolean;
}

/** Returns `month`'s list as it will be once the outbox has sent `changes`, by due date. */
export function applyPendingChanges(
  expenses: ListedExpense[],
  changes: ExpenseChange[],
  month: string,
): ListedExpense[] {
  return changes
    .reduce(applyChange, expenses)
    .filter(({ dueDate }) => getMonth(dueDate) === month)
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
}

function applyChange(expenses: ListedExpense[], change: ExpenseChange): ListedExpense[] {
  switch (change.type) {
    case 'create':
      // The server has the purchase already if only its response was lost.
      return [...omitGroup(expenses, change.body.id), ...planGroup(change.body)];
    case 'editInstalment':
      return expenses.map((expense) =>
        expense.id === change.id ? editInstalment(expense, change.body) : expense,
      );
    case 'editGroup':
      return editGroup(expenses, change.groupId, change.body);
    case 'deleteInstalment':
      return expenses.filter(({ id }) => id !== change.id);
    case 'deleteGroup':
      return omitGroup(expenses, change.groupId);
    case 'copyFixed':
      return expenses;
  }
}

function omitGroup(expenses: ListedExpense[], groupId: string): ListedExpense[] {
  return expenses.filter((expense) => expense.groupId !== groupId);
}

function planGroup(purchase: Schemas['ExpenseCreateRequest'] & { id: string }): ListedExpense[] {
  const { id, amountCents, instalments, firstDue } = purchase;
  return planInstalments(amountCents, instalments, firstDue).map((instalment) => ({
    ...purchase,
    ...instalment,
    id: `${id}/${instalment.instalmentNo}`,
    groupId: id,
    totalCents: amountCents,
    isPending: true,
    hasProvisionalId: true,
  }));
}

function editInstalment(
  expense: ListedExpense,
  changes: Schemas['PatchedExpenseRequest'],
): ListedExpense {
  const edited = { ...expense, ...changes, isPending: true };
  return { ...edited, totalCents: expense.totalCents + edited.amountCents - expense.amountCents };
}

function editGroup(
  expenses: ListedExpense[],
  groupId: string,
  changes: Schemas['PatchedExpenseGroupRequest'],
): ListedExpense[] {
  const member = expenses.find((expense) => expense.groupId === groupId);
  if (member && (changes.amountCents || changes.instalments || changes.firstDue)) {
    const purchase = { ...member, id: groupId, amountCents: member.totalCents, ...changes };
    return [...omitGroup(expenses, groupId), ...planGroup(purchase)];
  }
  return expenses.map((expense) =>
    expense.groupId === groupId ? { ...expense, ...changes, isPending: true } : expense,
  );
}
