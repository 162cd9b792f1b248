import Layers from 'lucide-react-native/icons/layers';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../common/money';
import { Row, RowGroup, Sheet } from '../../components';
import type { ListedExpense } from './pendingChanges';

interface EditTargetSheetProps {
  expense: ListedExpense;
  onChoose(isWholeGroup: boolean): void;
  onClose(): void;
}

/** Asks whether to open one instalment or its whole purchase. */
export function EditTargetSheet({ expense, onChoose, onClose }: EditTargetSheetProps) {
  const { t } = useTranslation();
  const { description, instalmentNo, instalments, amountCents, totalCents } = expense;
  const instalmentName = t('expenses.instalmentOf', { instalmentNo, instalments });
  return (
    <Sheet title={description} subtitle={t('expenses.target.question')} onClose={onClose}>
      <RowGroup>
        <Row
          icon={Receipt}
          label={t('expenses.target.instalment')}
          hint={
            expense.hasProvisionalId
              ? t('expenses.target.unavailable')
              : `${instalmentName} · ${formatMoney(amountCents)}`
          }
          isDisabled={expense.hasProvisionalId}
          onPress={() => onChoose(false)}
        />
        <Row
          icon={Layers}
          label={t('expenses.target.purchase')}
          hint={t('expenses.target.total', { amount: formatMoney(totalCents) })}
          onPress={() => onChoose(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
