import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../common/api/types';
import { getMonth } from '../../common/months';
import { planInstalments } from '../../src/screens/expenses/instalments';
import { HttpError } from './http';

/** One register with its cash moves, and the expenses. It records no payments. */
export class FakeFinances {
  register: Schemas['Register'] | undefined;
  private readonly expenses: Schemas['Expense'][] = [];

  constructor(private readonly businessId: string) {}

  getRegister(): Schemas['Register'] {
    if (!this.register) {
      throw new HttpError(404, 'register_not_open');
    }
    return this.register;
  }

  openRegister(
    { openingFloatCents }: Schemas['RegisterOpenRequest'],
    opening: Pick<Schemas['Register'], 'dayKey' | 'openedByName'>,
  ): Schemas['Register'] {
    this.register = {
      ...opening,
      id: randomUUID(),
      businessId: this.businessId,
      state: 'open',
      openedAt: new Date().toISOString(),
      closedAt: null,
      edited: false,
      openingFloatCents,
      takingsCents: 0,
      takingsCentsByMethod: { cash: 0, pix: 0, debit: 0, credit: 0 },
      withdrawalCents: 0,
      advanceCents: 0,
      expectedCents: openingFloatCents,
      countedCents: null,
      differenceCents: null,
      serviceRecords: [],
      cashMoves: [],
      edits: [],
    };
    return this.register;
  }

  addCashMove(body: Schemas['CashMoveCreateRequest']): Schemas['CashMove'] {
    const register = this.getRegister();
    const cashMove: Schemas['CashMove'] = {
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      note: '',
      memberId: null,
      ...body,
      registerId: register.id,
      memberName: null,
      edited: false,
    };
    register.cashMoves.push(cashMove);
    register[`${body.type}Cents`] += body.amountCents;
    register.expectedCents -= body.amountCents;
    return cashMove;
  }

  listExpenses(month: string): Schemas['Expense'][] {
    return this.expenses.filter(({ dueDate }) => getMonth(dueDate) === month);
  }

  /** Returns the first instalment. */
  addExpense(body: Schemas['ExpenseCreateRequest']): Schemas['Expense'] | undefined {
    const { id: groupId = randomUUID(), amountCents: totalCents } = body;
    const instalments = planInstalments(totalCents, body.instalments, body.firstDue).map(
      (instalment) => ({
        ...body,
        ...instalment,
        id: randomUUID(),
        businessId: this.businessId,
        groupId,
        totalCents,
      }),
    );
    this.expenses.push(...instalments);
    return instalments[0];
  }
}
