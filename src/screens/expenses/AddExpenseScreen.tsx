import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { formatIsoDate } from '../../../common/format';
import { formatMoney } from '../../../common/money';
import { changeExpenseWrite } from '../../api/expenses';
import { useOutboxWrite } from '../../features/outbox';
import { showSavedToast } from '../../features/outbox/showSavedToast';
import type { StackScreenProps } from '../../navigation/routes';
import { ExpenseForm } from './ExpenseForm';
import type { ExpenseFormValues } from './expenseFormSchema';

export function AddExpenseScreen({ route }: StackScreenProps<'AddExpense'>) {
  const { t, i18n } = useTranslation();
  const changeExpense = useOutboxWrite(changeExpenseWrite);
  const [id] = useState(() => createUuid());

  async function submitExpense(values: ExpenseFormValues): Promise<void> {
    const { description, amountCents, firstDue } = values;
    const outcome = await changeExpense(
      { type: 'create', body: { ...values, id } },
      t('expenses.entries.create', { description, amount: formatMoney(amountCents) }),
    );
    const month = formatIsoDate(firstDue, i18n.language, 'month');
    showSavedToast(outcome, () => t('expenses.form.added', { month }));
  }

  return (
    <ExpenseForm
      title={t('expenses.add')}
      initialValues={{
        description: '',
        amountCents: 0,
        scope: 'business',
        kind: 'variable',
        method: 'pix',
        instalments: 1,
        firstDue: route.params.dueDate,
      }}
      hasInstalmentsField
      onSubmit={submitExpense}
    />
  );
}
