import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { capitalize, formatIsoDate } from '../../../common/format';
import type { DayTotals } from '../../api/statistics';
import { GroupedListItem, Row, type GroupPosition } from '../../components';
import { formatWait } from './figures';

interface HistoryRowProps extends GroupPosition {
  totals: DayTotals;
  /** A day of another year shows its year. */
  currentYear: string;
  onPress(date: string): void;
}

export const HistoryRow = memo(function HistoryRowContent({
  totals: { date, servedCount, averageWaitSeconds },
  currentYear,
  onPress,
  ...position
}: HistoryRowProps) {
  const { t, i18n } = useTranslation();
  const dateStyle = date.startsWith(currentYear) ? 'short' : 'shortWithYear';
  const details = [
    t('statistics.history.served', { count: servedCount }),
    servedCount > 0 && t('statistics.history.wait', { wait: formatWait(averageWaitSeconds) }),
  ];
  return (
    <GroupedListItem {...position}>
      <Row
        label={capitalize(formatIsoDate(date, i18n.language, dateStyle))}
        hint={details.filter(Boolean).join(' · ')}
        onPress={() => onPress(date)}
      />
    </GroupedListItem>
  );
});
