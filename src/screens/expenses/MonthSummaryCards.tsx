import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../common/money';
import type { MonthSummary } from '../../api/expenses';
import { Notice, Row, RowGroup, StatCard, StatCardRow } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { AttendantTotalsSheet } from './AttendantTotalsSheet';
import { CopyFixedRow } from './CopyFixedRow';

interface MonthSummaryCardsProps {
  summary: MonthSummary;
  hasPendingChanges: boolean;
}

export function MonthSummaryCards({ summary, hasPendingChanges }: MonthSummaryCardsProps) {
  const { t } = useTranslation();
  const isRegisterOn = useAccount().business?.modules.register;
  const [isShowingAttendants, setIsShowingAttendants] = useState(false);
  const hasAttendants = summary.attendants.length > 0;
  const canCopy = summary.copyableExpenseCount > 0;
  return (
    <View style={styles.cards}>
      {hasPendingChanges && (
        <Notice tone="warning" icon={CloudUpload} message={t('expenses.pendingTotals')} />
      )}
      <StatCardRow>
        <StatCard
          icon={TrendingUp}
          tone="success"
          label={t('expenses.summary.in')}
          value={formatMoney(summary.inCents)}
          hint={isRegisterOn ? undefined : t('expenses.summary.registerOff')}
        />
        <StatCard
          icon={TrendingDown}
          tone="danger"
          label={t('expenses.summary.out')}
          value={formatMoney(summary.outCents)}
        />
      </StatCardRow>
      {(hasAttendants || canCopy) && (
        <RowGroup>
          {hasAttendants && (
            <Row
              icon={Users}
              tone="info"
              label={t('expenses.attendants.title')}
              hint={t('expenses.attendants.hint')}
              onPress={() => setIsShowingAttendants(true)}
            />
          )}
          {canCopy && (
            <CopyFixedRow month={summary.month} expenseCount={summary.copyableExpenseCount} />
          )}
        </RowGroup>
      )}
      {isShowingAttendants && (
        <AttendantTotalsSheet summary={summary} onClose={() => setIsShowingAttendants(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: 10 } });
