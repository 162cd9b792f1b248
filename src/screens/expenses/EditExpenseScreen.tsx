import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../common/money';
import { changeExpenseWrite, type Expense, type ExpenseChange } from '../../api/expenses';
import { useOutboxWrite } from '../../features/outbox';
import { showSavedToast } from '../../features/outbox/showSavedToast';
import { hasChanges, useChangedValues } from '../../forms';
import type { StackScreenProps } from '../../navigation/routes';
import { ExpenseForm } from './ExpenseForm';
import type { ExpenseFormValues } from './expenseFormSchema';

function getInitialValues(expense: Expense, isWholeGroup: boolean): ExpenseFormValues {
  const { description, scope, kind, method } = expense;
  const details = { description, scope, kind, method };
  if (isWholeGroup) {
    const { totalCents, instalments, firstDue } = expense;
    return { ...details, amountCents: totalCents, instalments, firstDue };
  }
  return {
    ...details,
    amountCents: expense.amountCents,
    instalments: 1,
    firstDue: expense.dueDate,
  };
}

export function EditExpenseScreen({ route }: StackScreenProps<'EditExpense'>) {
  const { t } = useTranslation();
  const changeExpense = useOutboxWrite(changeExpenseWrite);
  const { expense, isWholeGroup } = route.params;
  const { id, groupId, description, instalmentNo, instalments } = expense;
  const initialValues = getInitialValues(expense, isWholeGroup);
  const pickChangedValues = useChangedValues(initialValues);
  const groupSubject = instalments > 1 ? 'purchase' : 'expense';
  const subject = isWholeGroup ? groupSubject : 'instalment';

  async function submitChanges(values: ExpenseFormValues): Promise<void> {
    const body = pickChangedValues(values);
    if (!hasChanges(body)) {
      return;
    }
    const { firstDue: dueDate, ...details } = body;
    const change: ExpenseChange = isWholeGroup
      ? { type: 'editGroup', groupId, body }
      : { type: 'editInstalment', id, body: dueDate ? { ...details, dueDate } : details };
    showSavedToast(await changeExpense(change, t('expenses.entries.edit', { description })));
  }

  return (
    <ExpenseForm
      title={t(`expenses.editTitles.${subject}`)}
      subtitle={
        isWholeGroup ? undefined : t('expenses.instalmentOf', { instalmentNo, instalments })
      }
      initialValues={initialValues}
      hasInstalmentsField={isWholeGroup}
      deletion={{
        change: isWholeGroup ? { type: 'deleteGroup', groupId } : { type: 'deleteInstalment', id },
        description,
        label: t(`expenses.deletion.labels.${subject}`),
        message: t(`expenses.deletion.messages.${subject}`, {
          description,
          amount: formatMoney(initialValues.amountCents),
        }),
      }}
      onSubmit={submitChanges}
    />
  );
}
