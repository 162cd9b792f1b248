import type { TFunction } from 'i18next';

import { formatAmount } from '../../../common/money';
import type { MonthSummary } from '../../api/expenses';

/** Such as "Entrou 500,00 − negócio 90,00 − pessoal 25,50". Omits zero terms after the takings. */
export function describeMonthFormula(summary: MonthSummary, t: TFunction): string {
  const terms = [
    ['takings', summary.inCents],
    ['business', summary.businessOutCents],
    ['personal', summary.personalOutCents],
  ] as const;
  return terms
    .filter(([term, cents]) => term === 'takings' || cents !== 0)
    .map(([term, cents]) => t(`expenses.summary.formula.${term}`, { amount: formatAmount(cents) }))
    .join(' ');
}
