import type { Schemas } from '../../common/api/types';
import type { OutboxWrite } from '../features/outbox';
import { baseApi } from './baseApi';
import type { ApiRequest } from './client';

/** Without `businessId`, which an expense that waits in the outbox lacks. */
export type Expense = Omit<Schemas['Expense'], 'businessId'>;
export type MonthSummary = Schemas['MonthSummary'];

/** Both queries take a month as `YYYY-MM`. */
const expensesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getExpenses: build.query<Expense[], string>({
      query: (month) => ({ url: '/expenses', params: { month } }),
      providesTags: ['Expense'],
    }),
    getMonthSummary: build.query<MonthSummary, string>({
      query: (month) => ({ url: '/month-summary', params: { month } }),
      providesTags: ['Expense', 'Register'],
    }),
  }),
});

export const { useGetExpensesQuery, useGetMonthSummaryQuery } = expensesApi;

export type ExpenseChange =
  | { type: 'create'; body: Schemas['ExpenseCreateRequest'] & { id: string } }
  | { type: 'editInstalment'; id: string; body: Schemas['PatchedExpenseRequest'] }
  | { type: 'editGroup'; groupId: string; body: Schemas['PatchedExpenseGroupRequest'] }
  | { type: 'deleteInstalment'; id: string }
  | { type: 'deleteGroup'; groupId: string }
  | { type: 'copyFixed'; body: Schemas['MonthRequest'] };

function buildExpenseRequest(change: ExpenseChange): ApiRequest {
  switch (change.type) {
    case 'create':
      return { method: 'POST', url: '/expenses', body: change.body };
    case 'editInstalment':
      return { method: 'PATCH', url: `/expenses/${change.id}`, body: change.body };
    case 'editGroup':
      return { method: 'PATCH', url: `/expense-groups/${change.groupId}`, body: change.body };
    case 'deleteInstalment':
      return { method: 'DELETE', url: `/expenses/${change.id}` };
    case 'deleteGroup':
      return { method: 'DELETE', url: `/expense-groups/${change.groupId}` };
    case 'copyFixed':
      return { method: 'POST', url: '/expenses/copy-fixed', body: change.body };
  }
}

/** One write for all changes, so that the list can apply the pending ones in their order. */
export const changeExpenseWrite: OutboxWrite<ExpenseChange> = {
  kind: 'expense.change',
  buildRequest: buildExpenseRequest,
  invalidatedTags: ['Expense'],
};
