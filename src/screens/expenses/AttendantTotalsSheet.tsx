import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../common/money';
import { formatMonth } from '../../../common/months';
import type { MonthSummary } from '../../api/expenses';
import { Row, RowGroup, Sheet, Text } from '../../components';

interface AttendantTotalsSheetProps {
  summary: MonthSummary;
  onClose(): void;
}

export function AttendantTotalsSheet({ summary, onClose }: AttendantTotalsSheetProps) {
  const { t, i18n } = useTranslation();
  return (
    <Sheet
      title={t('expenses.attendants.title')}
      subtitle={formatMonth(summary.month, i18n.language)}
      onClose={onClose}
    >
      {summary.attendants.map(({ id, name, takingsCents, advanceCents }) => (
        <RowGroup key={id} title={name ?? t('expenses.attendants.unnamed')}>
          {id !== null && (
            <Row
              label={t('expenses.attendants.takings')}
              trailing={
                <Text variant="row" color="success">
                  {formatMoney(takingsCents)}
                </Text>
              }
            />
          )}
          <Row
            label={t('expenses.attendants.advances')}
            trailing={<Text variant="row">{formatMoney(advanceCents)}</Text>}
          />
        </RowGroup>
      ))}
      <Text variant="hint" color="textSecondary">
        {t('expenses.attendants.note')}
      </Text>
    </Sheet>
  );
}
