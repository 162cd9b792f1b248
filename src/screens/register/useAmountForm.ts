import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { formatAmount } from '../../../common/money';
import { amountSchema } from '../../components/money';
import { useSubmit } from '../../forms';

const amountFormSchema = z.object({ amount: amountSchema });

/** A form whose only field is `amount`. It starts empty unless `initialCents` is given. */
export function useAmountForm(
  submitAmount: (cents: number) => Promise<unknown>,
  initialCents?: number,
) {
  const form = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: { amount: initialCents === undefined ? '' : formatAmount(initialCents) },
  });
  return { form, submit: useSubmit(form, ({ amount }) => submitAmount(amount)) };
}

export type AmountForm = ReturnType<typeof useAmountForm>;
