import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeExpenseWrite, type ExpenseChange } from '../../api/expenses';
import { getErrorMessage } from '../../api/formErrors';
import { ConfirmSheet } from '../../components';
import { useOutboxWrite } from '../../features/outbox';
import { showSavedToast } from '../../features/outbox/showSavedToast';

export interface ExpenseDeletion {
  change: ExpenseChange;
  description: string;
  /** The translated text of the button that opens the sheet, and of the sheet's question. */
  label: string;
  message: string;
}

interface DeleteExpenseSheetProps {
  deletion: ExpenseDeletion;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteExpenseSheet({ deletion, onDeleted, onClose }: DeleteExpenseSheetProps) {
  const { t } = useTranslation();
  const changeExpense = useOutboxWrite(changeExpenseWrite);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { change, description, label, message } = deletion;

  async function deleteExpense(): Promise<void> {
    setIsDeleting(true);
    try {
      const outcome = await changeExpense(change, t('expenses.entries.delete', { description }));
      showSavedToast(outcome, () => t('expenses.deletion.done'));
      onDeleted();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsDeleting(false);
    }
  }

  return (
    <ConfirmSheet
      title={`${label}?`}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      isLoading={isDeleting}
      error={errorMessage}
      onConfirm={deleteExpense}
      onClose={onClose}
    />
  );
}
