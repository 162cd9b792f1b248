import type { CashMove, Register, RegisterChange, ServiceRecord } from '../../api/register';

/** A row of the register's list. `amountCents` is negative for cash that left the drawer. */
export type Movement = {
  id: string;
  createdAt: string;
  amountCents: number;
  isEdited: boolean;
  isPending: boolean;
} & (
  | { subject: 'serviceRecord'; record: ServiceRecord }
  | { subject: 'cashMove'; move: CashMove }
  | { subject: 'openingFloat' | 'countedAmount' }
);

function buildEntryMovement(entry: ServiceRecord | CashMove, isPending: boolean): Movement {
  const fields = { id: entry.id, createdAt: entry.createdAt, isEdited: entry.edited, isPending };
  return 'method' in entry
    ? { ...fields, subject: 'serviceRecord', record: entry, amountCents: entry.priceCents }
    : { ...fields, subject: 'cashMove', move: entry, amountCents: -entry.amountCents };
}

/** Lists the count, the entries from newest to oldest, then the float, with `changes` applied. */
export function listMovements(register: Register, changes: readonly RegisterChange[]): Movement[] {
  const savedEntries = [...register.serviceRecords, ...register.cashMoves];
  const entriesById = new Map(
    savedEntries.map((entry) => [entry.id, buildEntryMovement(entry, false)]),
  );
  let pendingAmounts: { openingFloatCents?: number; countedCents?: number } = {};
  for (const change of changes) {
    if (change.action === 'correctAmounts') {
      pendingAmounts = { ...pendingAmounts, ...change.amounts };
    } else if (change.action === 'deleteCashMove' || change.action === 'deleteServiceRecord') {
      entriesById.delete(change.entry.id);
    } else {
      entriesById.set(change.entry.id, buildEntryMovement(change.entry, true));
    }
  }

  function buildAmountMovement(
    subject: 'openingFloat' | 'countedAmount',
    field: keyof typeof pendingAmounts,
    createdAt: string,
  ): Movement {
    return {
      id: subject,
      subject,
      createdAt,
      amountCents: pendingAmounts[field] ?? register[field] ?? 0,
      isEdited: register.edits.some((edit) => edit.subject === subject),
      isPending: field in pendingAmounts,
    };
  }

  const { openedAt, closedAt } = register;
  return [
    ...(closedAt ? [buildAmountMovement('countedAmount', 'countedCents', closedAt)] : []),
    ...[...entriesById.values()].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    ),
    buildAmountMovement('openingFloat', 'openingFloatCents', openedAt),
  ];
}
