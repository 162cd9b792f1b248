import type { money as source } from '../pt-BR/money';
import type { Translation } from '../types';

export const money: Translation<typeof source> = {
  amount: 'Amount',
  paymentMethod: 'Payment method',
  methods: { cash: 'Cash', pix: 'PIX', debit: 'Debit', credit: 'Credit' },
  errors: {
    empty: 'Enter the amount.',
    zero: 'The amount must be more than zero.',
    negative: "The amount can't be negative.",
    tooManyDecimals: 'Use at most two digits for the cents, as in 1.234,50.',
    tooLarge: 'The largest amount is {{max}}.',
    malformed: 'Use only digits, with a comma before the cents, as in 40,50.',
  },
};
