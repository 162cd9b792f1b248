import { z } from 'zod';

import { formatMoney, MAX_AMOUNT_CENTS, parseAmount } from '../../../common/money';
import { withMessage } from '../../forms';
import { i18n } from '../../i18n';

/** Turns the text of a `MoneyField` into cents. Zero is allowed. */
export const amountSchema = z.string().transform((text, context) => {
  const { cents, error } = parseAmount(text);
  if (error) {
    const message = i18n.t(`money.errors.${error}`, { max: formatMoney(MAX_AMOUNT_CENTS) });
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  }
  return cents;
});

export const positiveAmountSchema = amountSchema.pipe(
  z.number().positive(withMessage('money.errors.zero')),
);
