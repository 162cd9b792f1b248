import { useWatch, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatIsoDate } from '../../../common/format';
import { formatMoney, parseAmount } from '../../../common/money';
import { ChoiceField } from '../../components';
import type { ExpenseFormInput, ExpenseFormValues } from './expenseFormSchema';
import { getRegularInstalmentCents, MAX_INSTALMENT_COUNT, planInstalments } from './instalments';

const INSTALMENT_COUNTS = Array.from({ length: MAX_INSTALMENT_COUNT }, (_, index) => index + 1);

/** Picks the instalment count, and shows what each choice costs per month. */
export function InstalmentsField({
  control,
}: {
  control: Control<ExpenseFormInput, unknown, ExpenseFormValues>;
}) {
  const { t, i18n } = useTranslation();
  const { field } = useController({ control, name: 'instalments' });
  const [amountText, firstDue] = useWatch({ control, name: ['amountCents', 'firstDue'] });
  const { cents: totalCents } = parseAmount(amountText);

  function describeCount(count: number): string {
    if (count === 1) {
      return t('expenses.form.singlePayment');
    }
    if (!totalCents) {
      return t('expenses.form.instalmentCount', { count });
    }
    const amount = formatMoney(getRegularInstalmentCents(totalCents, count));
    return t('expenses.form.instalmentsOf', { count, amount });
  }

  function describePlan(): string | undefined {
    const [first, ...others] = planInstalments(totalCents ?? 0, field.value, firstDue);
    const last = others.at(-1);
    if (!totalCents || !first || !last) {
      return undefined;
    }
    return t('expenses.form.planHint', {
      firstAmount: formatMoney(first.amountCents),
      lastDate: formatIsoDate(last.dueDate, i18n.language, 'numeric'),
    });
  }

  return (
    <ChoiceField
      label={t('expenses.form.instalments')}
      hint={describePlan()}
      options={INSTALMENT_COUNTS.map((value) => ({ value, label: describeCount(value) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
