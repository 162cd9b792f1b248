import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { formatIsoDate } from '../../../common/format';
import { changeExpenseWrite } from '../../api/expenses';
import { Row } from '../../components';
import { showErrorToast } from '../../components/showErrorToast';
import { useOutboxWrite, usePendingEntries } from '../../features/outbox';
import { showSavedToast } from '../../features/outbox/showSavedToast';
import { useGuardedAction } from '../../hooks/useGuardedAction';

export function CopyFixedRow({ month, expenseCount }: { month: string; expenseCount: number }) {
  const { t, i18n } = useTranslation();
  const changeExpense = useOutboxWrite(changeExpenseWrite);
  const { isBusy, runGuarded } = useGuardedAction();
  const isPending = usePendingEntries(changeExpenseWrite).some(
    ({ args }) => args.type === 'copyFixed' && args.body.month === month,
  );

  async function copyExpenses(): Promise<void> {
    try {
      const monthName = formatIsoDate(`${month}-01`, i18n.language, 'month');
      const outcome = await changeExpense(
        { type: 'copyFixed', body: { month } },
        t('expenses.entries.copyFixed', { month: monthName }),
      );
      showSavedToast(outcome, () => t('expenses.copy.done'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Row
      icon={Copy}
      label={t('expenses.copy.label')}
      hint={isPending ? t('outbox.pending') : t('expenses.copy.hint', { count: expenseCount })}
      hasChevron={false}
      isDisabled={isBusy || isPending}
      onPress={() => runGuarded(copyExpenses)}
    />
  );
}
