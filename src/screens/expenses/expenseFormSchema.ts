import { z } from 'zod';

import type { Expense } from '../../api/expenses';
import { PAYMENT_METHODS, positiveAmountSchema } from '../../components/money';
import { createRequiredTextSchema, withMessage } from '../../forms';

export const EXPENSE_SCOPES: Expense['scope'][] = ['business', 'personal'];
export const EXPENSE_KINDS: Expense['kind'][] = ['variable', 'fixed'];

export const expenseFormSchema = z
  .object({
    description: createRequiredTextSchema(80),
    amountCents: positiveAmountSchema,
    scope: z.enum(EXPENSE_SCOPES),
    kind: z.enum(EXPENSE_KINDS),
    method: z.enum(PAYMENT_METHODS),
    instalments: z.number(),
    firstDue: z.string(),
  })
  .refine(({ amountCents, instalments }) => amountCents >= instalments, {
    ...withMessage('errors.amount_below_instalments'),
    path: ['amountCents'],
  });

export type ExpenseFormInput = z.input<typeof expenseFormSchema>;
export type ExpenseFormValues = z.output<typeof expenseFormSchema>;
