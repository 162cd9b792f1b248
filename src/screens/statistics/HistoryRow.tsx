import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHistoryDate, joinDetails } from '../../../common/format';
import type { DayTotals } from '../../api/statistics';
import { GroupedListItem, Row, type GroupPosition } from '../../components';
import { formatWait } from './figures';

interface HistoryRowProps extends GroupPosition {
  totals: DayTotals;
  today: string;
  onPress(date: string): void;
}

export const HistoryRow = memo(function HistoryRowContent({
  totals: { date, servedCount, averageWaitSeconds },
  today,
  onPress,
  ...position
}: HistoryRowProps) {
  const { t, i18n } = useTranslation();
  const details = joinDetails(
    t('statistics.history.served', { count: servedCount }),
    servedCount > 0 && t('statistics.history.wait', { wait: formatWait(averageWaitSeconds) }),
  );
  return (
    <GroupedListItem {...position}>
      <Row
        label={formatHistoryDate(date, today, i18n.language)}
        hint={details}
        onPress={() => onPress(date)}
      />
    </GroupedListItem>
  );
});
